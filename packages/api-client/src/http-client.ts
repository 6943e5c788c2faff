import { API_VERSION_HEADER } from '@craftsman/domain/services/api-protocol';
import { ServiceError, type Refusal } from '@craftsman/domain/services/service-error';

const DEFAULT_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_STATUSES = [401, 403];

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface HttpClientOptions {
  serverUrl: string;
  token?: string;
  /** Returns the language for the server's messages and mails. */
  getLanguage?: () => string;
  /** Called when the server rejects `token`. */
  onUnauthorized?: () => void;
  fetch?: typeof fetch;
}

interface RequestOptions {
  json?: unknown;
  bytes?: Uint8Array;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Requests reject with a `ServiceError`. */
export interface HttpClient extends Pick<HttpClientOptions, 'serverUrl' | 'token'> {
  requestJson<Body>(method: Method, path: string, options?: RequestOptions): Promise<Body>;
  requestBytes(method: Method, path: string, options?: RequestOptions): Promise<Uint8Array>;
}

export function createHttpClient(clientOptions: HttpClientOptions): HttpClient {
  const {
    serverUrl,
    token,
    getLanguage,
    onUnauthorized,
    fetch: sendRequest = fetch,
  } = clientOptions;

  function createHeaders({ json, bytes }: RequestOptions): Record<string, string> {
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (getLanguage) headers['accept-language'] = getLanguage();
    if (json !== undefined) headers['content-type'] = 'application/json';
    if (bytes) headers['content-type'] = 'application/octet-stream';
    return headers;
  }

  async function checkResponse(response: Response): Promise<void> {
    if (!response.headers.has(API_VERSION_HEADER)) throw new ServiceError('offline');
    if (response.ok) return;
    const refusal = (await response.json()) as Refusal;
    const isUnauthorized = token !== undefined && UNAUTHORIZED_STATUSES.includes(response.status);
    if (isUnauthorized) onUnauthorized?.();
    throw new ServiceError(isUnauthorized ? 'unauthorized' : 'refused', { refusal });
  }

  async function request<Body>(
    method: Method,
    path: string,
    options: RequestOptions,
    readBody: (response: Response) => Promise<Body>,
  ): Promise<Body> {
    const { json, bytes, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeout = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const response = await sendRequest(serverUrl + path, {
        method,
        headers: createHeaders(options),
        body: (bytes as BodyInit | undefined) ?? JSON.stringify(json),
        signal: controller.signal,
      });
      await checkResponse(response);
      return await readBody(response);
    } catch (cause) {
      throw cause instanceof ServiceError ? cause : new ServiceError('offline', { cause });
    } finally {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    serverUrl,
    token,
    requestJson: (method, path, options = {}) =>
      request(method, path, options, (response) => response.json()),
    requestBytes: async (method, path, options = {}) =>
      new Uint8Array(await request(method, path, options, (response) => response.arrayBuffer())),
  };
}

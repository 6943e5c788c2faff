/**
 * - `offline`: no response, or a response from something other than the server.
 * - `unauthorized`: the server rejected the session token.
 * - `refused`: any other error response of the server.
 */
type ServiceErrorKind = 'offline' | 'unauthorized' | 'refused';

/** The body of an error response. `message` is in the language of the request. */
export interface Refusal {
  code: string;
  message: string;
}

/** What the methods of `AuthSession`, `SyncTransport` and `FileStore` reject with. */
export class ServiceError extends Error {
  readonly kind: ServiceErrorKind;
  readonly refusal: Refusal | undefined;

  constructor(kind: ServiceErrorKind, details: { refusal?: Refusal; cause?: unknown } = {}) {
    super(`Request failed: ${details.refusal?.code ?? kind}`, { cause: details.cause });
    this.name = 'ServiceError';
    this.kind = kind;
    this.refusal = details.refusal;
  }
}

import type { Session } from '@craftsman/domain/services/auth-session';
import type { SecretStorage } from '@craftsman/domain/services/secret-storage';
import type { Services } from '@craftsman/domain/services/services';
import { createAuthSession } from './create-auth-session';
import { createAuthStateStore } from './create-auth-state-store';
import { createFileStore } from './create-file-store';
import { createSyncTransport } from './create-sync-transport';
import { createHttpClient, type HttpClient, type HttpClientOptions } from './http-client';

interface ServicesOptions extends Pick<HttpClientOptions, 'getLanguage' | 'fetch'> {
  defaultServerUrl: string | null;
  /** Shown in the account's list of devices. */
  deviceName: string;
  sessionStorage: SecretStorage;
}

export function createServices({
  defaultServerUrl,
  deviceName,
  sessionStorage,
  ...httpOptions
}: ServicesOptions): Services {
  const stateStore = createAuthStateStore(sessionStorage);

  function createSessionClient(session: Session): HttpClient {
    return createHttpClient({
      ...httpOptions,
      serverUrl: session.serverUrl,
      token: session.token,
      onUnauthorized: () => void stateStore.expireSession(session),
    });
  }

  return {
    auth: createAuthSession({
      defaultServerUrl,
      deviceName,
      stateStore,
      createAnonymousClient: (serverUrl) => createHttpClient({ ...httpOptions, serverUrl }),
      createSessionClient,
    }),
    createSyncTransport: (session) => createSyncTransport(createSessionClient(session)),
    createFileStore: (session) => createFileStore(createSessionClient(session)),
  };
}

import type { AuthSession, Session } from '@craftsman/domain/services/auth-session';
import { ServiceError } from '@craftsman/domain/services/service-error';
import type { AuthStateStore } from './create-auth-state-store';
import type { HttpClient } from './http-client';

const SIGN_OUT_TIMEOUT_MS = 3_000;

interface AuthSessionOptions {
  defaultServerUrl: string | null;
  deviceName: string;
  stateStore: AuthStateStore;
  createAnonymousClient: (serverUrl: string) => HttpClient;
  createSessionClient: (session: Session) => HttpClient;
}

export function createAuthSession(options: AuthSessionOptions): AuthSession {
  const { defaultServerUrl, deviceName, stateStore, createAnonymousClient, createSessionClient } =
    options;

  const requestAsUser: HttpClient['requestJson'] = async (...args) => {
    const { session } = await stateStore.getState();
    if (!session) throw new ServiceError('unauthorized');
    return createSessionClient(session).requestJson(...args);
  };

  async function replaceSession(nextSession: Session | null): Promise<void> {
    const { session, isExpired } = await stateStore.getState();
    await stateStore.setSession(nextSession);
    if (!session || isExpired) return;
    // If this request fails, the sign-in stays listed on the server, but no device holds its token.
    await createSessionClient(session)
      .requestJson('DELETE', `/auth/sign-ins/${session.signInId}`, {
        timeoutMs: SIGN_OUT_TIMEOUT_MS,
      })
      .catch(() => undefined);
  }

  return {
    defaultServerUrl,
    onChange: stateStore.onChange,
    requestCode: (serverUrl, email) =>
      createAnonymousClient(serverUrl).requestJson('POST', '/auth/magic', { json: { email } }),
    async createSession(serverUrl, credentials) {
      const path = 'password' in credentials ? '/auth/login' : '/auth/verify';
      const json = { ...credentials, deviceName };
      const response = await createAnonymousClient(serverUrl).requestJson<
        Omit<Session, 'serverUrl'>
      >('POST', path, { json });
      return { ...response, serverUrl };
    },
    signIn: replaceSession,
    signOut: () => replaceSession(null),
    getAccountDetails: () => requestAsUser('GET', '/auth/account'),
    setPassword: (code, newPassword) =>
      requestAsUser('PUT', '/auth/password', { json: { code, newPassword } }),
    signOutDevice: (signInId) => requestAsUser('DELETE', `/auth/sign-ins/${signInId}`),
    async deleteAccount(code) {
      const { session } = await stateStore.getState();
      await requestAsUser('DELETE', '/auth/account', { json: { code } });
      if (session) await stateStore.expireSession(session);
    },
  };
}

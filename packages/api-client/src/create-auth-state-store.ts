import type { AuthSession, AuthState, Session } from '@craftsman/domain/services/auth-session';
import type { SecretStorage } from '@craftsman/domain/services/secret-storage';

export interface AuthStateStore extends Pick<AuthSession, 'onChange'> {
  getState(): Promise<AuthState>;
  setSession(session: Session | null): Promise<void>;
  /** Has no effect unless `session` is the current one. */
  expireSession(session: Session): Promise<void>;
}

/** `storage` holds the only copy of the state, so all tabs agree on it. */
export function createAuthStateStore(storage: SecretStorage): AuthStateStore {
  const listeners = new Set<(state: AuthState) => void>();

  async function getState(): Promise<AuthState> {
    // An unreadable secret, as after a keystore reset, must not keep the app from starting.
    const json = await storage.read().catch(() => null);
    return json === null ? { session: null, isExpired: false } : (JSON.parse(json) as AuthState);
  }

  async function notifyListeners(): Promise<void> {
    const state = await getState();
    for (const listener of listeners) listener(state);
  }

  async function writeState(state: AuthState): Promise<void> {
    await storage.write(state.session && JSON.stringify(state));
    await notifyListeners();
  }

  storage.onExternalChange(() => void notifyListeners());
  return {
    getState,
    setSession: (session) => writeState({ session, isExpired: false }),
    async expireSession(session) {
      const state = await getState();
      if (state.session?.signInId === session.signInId)
        await writeState({ session, isExpired: true });
    },
    onChange(listener) {
      listeners.add(listener);
      void notifyListeners();
      return () => listeners.delete(listener);
    },
  };
}

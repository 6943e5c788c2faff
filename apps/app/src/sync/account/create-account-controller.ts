import type { AuthSession, AuthState, Session } from '@craftsman/domain/services/auth-session';
import type { Store } from '../../data/store/store';
import type { RunExclusive } from '../../platform/create-lock-manager';
import { removePendingStores, type OpenStore } from './remove-pending-stores';
import {
  addAccountStore,
  getStoreName,
  joinLocalStore,
  readRegistry,
  removeAccountStore,
  updateRegistry,
  type Preferences,
} from './store-registry';
import { isSyncEnabled, subscribeToSyncSetting } from './sync-setting';

const LOCK_NAME = 'account';

export interface AccountEnvironment {
  auth: AuthSession;
  preferences: Preferences;
  openStore: OpenStore;
  runExclusive: RunExclusive;
  /** Returns the function that stops syncing. */
  startSync: (store: Store, session: Session) => () => Promise<void>;
}

export interface AccountState extends AuthState {
  store: Store;
  isSyncEnabled: boolean;
}

interface AccountObserver {
  /** Receives `null` before a store closes. */
  onState: (state: AccountState | null) => void;
  onError: (error: unknown) => void;
}

export interface AccountController {
  signIn(session: Session, options: { joinsLocalData: boolean }): Promise<void>;
  signOut(options: { removesData: boolean }): Promise<void>;
  close(): Promise<void>;
}

/** Keeps the store of the current account open, and syncs it while that is possible and enabled. */
export function createAccountController(
  { auth, preferences, openStore, runExclusive, startSync }: AccountEnvironment,
  { onState, onError }: AccountObserver,
): AccountController {
  let authState: AuthState = { session: null, isExpired: false };
  let currentStore: Store | undefined;
  let runningSync: { signInId: string; stop: () => Promise<void> } | undefined;

  async function stopSync(): Promise<void> {
    await runningSync?.stop();
    runningSync = undefined;
  }

  async function closeStore(): Promise<void> {
    onState(null);
    await stopSync();
    await currentStore?.close();
    currentStore = undefined;
  }

  async function switchStore(name: string): Promise<Store> {
    if (currentStore?.name === name) return currentStore;
    await closeStore();
    // A failure, as on a full disk, must not lock the user out. The next start tries again.
    await removePendingStores(preferences, openStore).catch(console.warn);
    currentStore = await openStore(name);
    subscribeToSyncSetting(currentStore, () => void scheduleUpdate());
    return currentStore;
  }

  async function applyAuthState(): Promise<void> {
    const { session, isExpired } = authState;
    const store = await switchStore(getStoreName(readRegistry(preferences), session));
    const state = { store, session, isExpired, isSyncEnabled: await isSyncEnabled(store) };
    const syncSession = state.isSyncEnabled && !isExpired ? session : null;
    if (runningSync?.signInId !== syncSession?.signInId) await stopSync();
    if (syncSession)
      runningSync ??= { signInId: syncSession.signInId, stop: startSync(store, syncSession) };
    onState(state);
  }

  function scheduleUpdate(): Promise<void> {
    return runExclusive(LOCK_NAME, applyAuthState).catch(onError);
  }

  const unsubscribe = auth.onChange((state) => {
    authState = state;
    void scheduleUpdate();
  });

  return {
    async signIn(session, { joinsLocalData }) {
      await runExclusive(LOCK_NAME, async () => {
        // Other tabs react to the session, so the registry has to name its store before.
        const previousRegistry = readRegistry(preferences);
        const assignStore = joinsLocalData ? joinLocalStore : addAccountStore;
        updateRegistry(preferences, (registry) => assignStore(registry, session));
        await auth.signIn(session).catch((error: unknown) => {
          updateRegistry(preferences, () => previousRegistry);
          throw error;
        });
      });
      await scheduleUpdate();
    },
    async signOut({ removesData }) {
      await runExclusive(LOCK_NAME, async () => {
        const { session } = authState;
        await stopSync();
        await auth.signOut();
        if (session && removesData)
          updateRegistry(preferences, (registry) => removeAccountStore(registry, session));
      }).finally(scheduleUpdate);
    },
    close() {
      unsubscribe();
      return runExclusive(LOCK_NAME, closeStore);
    },
  };
}

import { deriveId } from '@craftsman/domain/records/derive-id';
import type { Session } from '@craftsman/domain/services/auth-session';

const FIRST_LOCAL_STORE_NAME = 'craftsman';
const REGISTRY_KEY = 'storeRegistry';

export interface Preferences {
  readPreference(key: string): string | null;
  writePreference(key: string, value: string): void;
  removePreferences(keyPrefix: string): void;
}

interface StoreRemoval {
  name: string;
  /** The store that receives the records and files first. */
  targetName: string | null;
}

/** Assigns this device's stores to accounts. It is one preference, so every change is atomic. */
interface StoreRegistry {
  /** The store that is open while nobody is signed in. */
  localName: string;
  namesByAccount: Record<string, string>;
  /** Carried out before the next store opens, and again after a crash. */
  pendingRemovals: StoreRemoval[];
}

/** Uses the address, because an account that is recreated after a server restore has a new id. */
function getAccountKey({ serverUrl, email }: Session): string {
  return deriveId('account', serverUrl, email);
}

export function readRegistry(preferences: Preferences): StoreRegistry {
  const json = preferences.readPreference(REGISTRY_KEY);
  if (json !== null) return JSON.parse(json) as StoreRegistry;
  return { localName: FIRST_LOCAL_STORE_NAME, namesByAccount: {}, pendingRemovals: [] };
}

export function updateRegistry(
  preferences: Preferences,
  modify: (registry: StoreRegistry) => StoreRegistry,
): void {
  preferences.writePreference(REGISTRY_KEY, JSON.stringify(modify(readRegistry(preferences))));
}

export function getStoreName(registry: StoreRegistry, session: Session | null): string {
  if (!session) return registry.localName;
  const accountKey = getAccountKey(session);
  return registry.namesByAccount[accountKey] ?? `craftsman-${accountKey}`;
}

export function addAccountStore(
  registry: StoreRegistry,
  session: Session,
  name = getStoreName(registry, session),
): StoreRegistry {
  return {
    ...registry,
    namesByAccount: { ...registry.namesByAccount, [getAccountKey(session)]: name },
  };
}

/** The local store becomes the account's. It is copied only if the account already has a store here. */
export function joinLocalStore(registry: StoreRegistry, session: Session): StoreRegistry {
  const name = registry.localName;
  const targetName = registry.namesByAccount[getAccountKey(session)];
  const nextRegistry = { ...registry, localName: `craftsman-${deriveId('local', name)}` };
  if (targetName === undefined) return addAccountStore(nextRegistry, session, name);
  return { ...nextRegistry, pendingRemovals: [...registry.pendingRemovals, { name, targetName }] };
}

/** A later sign-in gets a new store, which a removal that is still pending cannot erase. */
export function removeAccountStore(registry: StoreRegistry, session: Session): StoreRegistry {
  const name = getStoreName(registry, session);
  const pendingRemovals = [...registry.pendingRemovals, { name, targetName: null }];
  return addAccountStore(
    { ...registry, pendingRemovals },
    session,
    `craftsman-${deriveId('account', name)}`,
  );
}

import type { AuthSession, Session } from './auth-session';
import type { FileStore } from './file-store';
import type { SyncTransport } from './sync-transport';

/** The app's access to a server. A transport or file store stays bound to the session that created it. */
export interface Services {
  auth: AuthSession;
  createSyncTransport(session: Session): SyncTransport;
  createFileStore(session: Session): FileStore;
}

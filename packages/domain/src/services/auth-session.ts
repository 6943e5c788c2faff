/** One device's sign-in to one account. */
export interface Session {
  serverUrl: string;
  accountId: string;
  signInId: string;
  email: string;
  token: string;
}

export interface AuthState {
  session: Session | null;
  /** The server rejected the token of `session`. Its data stays open until the user signs out. */
  isExpired: boolean;
}

/** Proof of access to a mailbox: the mailed code, or the token of the mailed link. */
export type MailProof = { email: string; code: string } | { linkToken: string };
export type Credentials =
  { email: string; password: string } | (MailProof & { newPassword?: string });

export interface SignedInDevice {
  signInId: string;
  deviceName: string;
  lastSeenAt: string;
}

export interface AccountDetails {
  hasPassword: boolean;
  devices: SignedInDevice[];
}

export interface AuthSession {
  /** `null` on a phone whose build names no server. */
  defaultServerUrl: string | null;
  /** Calls `listener` with the stored state and with every change. Returns the function that unsubscribes. */
  onChange(listener: (state: AuthState) => void): () => void;
  /** Asks the server to mail a link and a code to `email`. */
  requestCode(serverUrl: string, email: string): Promise<void>;
  /** Has the server verify `credentials`. The state changes only when the result is passed to `signIn`. */
  createSession(serverUrl: string, credentials: Credentials): Promise<Session>;
  signIn(session: Session): Promise<void>;
  /** Also succeeds offline. */
  signOut(): Promise<void>;
  getAccountDetails(): Promise<AccountDetails>;
  /** `code` comes from `requestCode`. */
  setPassword(code: string, newPassword: string): Promise<void>;
  signOutDevice(signInId: string): Promise<void>;
  /** Deletes the account and all its data on the server. `code` comes from `requestCode`. */
  deleteAccount(code: string): Promise<void>;
}

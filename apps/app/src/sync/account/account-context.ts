import type { AuthSession } from '@craftsman/domain/services/auth-session';
import { createContext, use } from 'react';
import type {
  AccountController,
  AccountEnvironment,
  AccountState,
} from './create-account-controller';

export interface Account extends AccountState, Pick<AccountController, 'signIn' | 'signOut'> {
  /** Signing in and out goes through the controller, which also assigns the store. */
  auth: Omit<AuthSession, 'signIn' | 'signOut'>;
}

export const AccountEnvironmentContext = createContext<AccountEnvironment | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

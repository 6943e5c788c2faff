import { use, useEffect, useState, type ReactNode } from 'react';
import { StoreContext } from '../../data/store/store-context';
import {
  AccountContext,
  AccountEnvironmentContext,
  type Account,
} from '../../sync/account/account-context';
import { createAccountController } from '../../sync/account/create-account-controller';

/** Provides the account and its store. When the store changes, `children` are mounted anew. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const environment = use(AccountEnvironmentContext);
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<Error>();

  useEffect(() => {
    if (!environment)
      throw new Error('StoreProvider requires an AccountEnvironmentContext provider');
    const { signIn, signOut, close } = createAccountController(environment, {
      onState: (state): void =>
        setAccount(state && { ...state, auth: environment.auth, signIn, signOut }),
      onError: (cause) => setError(new Error('Opening the device store failed', { cause })),
    });
    return () => void close();
  }, [environment]);

  if (error) throw error;
  if (!account) return null;
  return (
    <AccountContext key={account.store.name} value={account}>
      <StoreContext value={account.store}>{children}</StoreContext>
    </AccountContext>
  );
}

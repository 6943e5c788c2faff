import { useAccount } from '../../sync/account/account-context';

export function useIsSyncRunning(): boolean {
  const { session, isExpired, isSyncEnabled } = useAccount();
  return session !== null && !isExpired && isSyncEnabled;
}

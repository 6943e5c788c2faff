import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { findCompany } from '../../data/company/company';
import { CompanyContext } from '../../data/company/use-company';
import { useQuery } from '../../data/store/use-query';
import { Navigator } from '../../ui/navigation/navigator';
import { SyncProblemsProvider } from '../sync/sync-problems';
import { LocalizedUi } from './localized-ui';
import { StoreProvider } from './store-provider';
import { UpdateBanner } from './update-banner';

function LocalizedApp(): ReactNode {
  const company = useQuery(findCompany);
  if (company === undefined) return null;
  return (
    <CompanyContext value={company}>
      <LocalizedUi country={company?.country} formatLocale={company?.formatLocale}>
        <StatusBar style="auto" />
        <UpdateBanner />
        <Navigator />
      </LocalizedUi>
    </CompanyContext>
  );
}

export function RootLayout(): ReactNode {
  return (
    <StoreProvider>
      <SyncProblemsProvider>
        <LocalizedApp />
      </SyncProblemsProvider>
    </StoreProvider>
  );
}

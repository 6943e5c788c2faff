import type { Company } from '@craftsman/domain/records/company';
import { createContext, use } from 'react';

/** Holds `null` before onboarding. */
export const CompanyContext = createContext<Company | null>(null);

export function useCompany(): Company {
  const company = use(CompanyContext);
  if (!company) throw new Error('useCompany was called before onboarding was completed');
  return company;
}

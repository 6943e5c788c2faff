import { createLetterhead } from '@craftsman/domain/company/create-letterhead';
import { COMPANY_ID, type Company, type CompanyFields } from '@craftsman/domain/records/company';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import { findRecord } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';

/** Returns `null` before onboarding. */
export function findCompany(store: StoreReader): Promise<Company | null> {
  return findRecord(store, 'company', COMPANY_ID);
}

export async function getCompany(store: StoreReader): Promise<Company> {
  const company = await findCompany(store);
  if (!company)
    throw new Error('The company record does not exist; onboarding has not been completed');
  return company;
}

export function createCompany(store: Store, fields: CompanyFields): Promise<Company> {
  return store.insert('company', fields, COMPANY_ID);
}

export function updateCompany(store: Store, changes: Partial<CompanyFields>): Promise<Company> {
  return store.update('company', COMPANY_ID, changes);
}

/** Builds the letterhead from the current records. `customerId` defaults to the project's customer. */
export async function loadLetterhead(
  store: StoreReader,
  links: { projectId: string | null; customerId?: string | null },
): Promise<Letterhead> {
  const [company, project] = await Promise.all([
    getCompany(store),
    store.get('projects', links.projectId),
  ]);
  const customer = await store.get('customers', links.customerId ?? project?.customerId ?? null);
  return createLetterhead(company, customer, project);
}

import { createLetterhead } from '@craftsman/domain/company/create-letterhead';
import {
  changeVatSetting,
  isSameVatSetting,
  listStartDateProblems,
} from '@craftsman/domain/company/vat-history';
import { COMPANY_ID, type Company, type CompanyFields } from '@craftsman/domain/records/company';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import { assertNoProblems } from '@craftsman/domain/result';
import { findRecord, getToday } from '../store/record-commands';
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

/** A new method or net tax rate in `changes` applies from `startDate`. `null` corrects the current one. */
export function updateVatSettings(
  store: Store,
  changes: Partial<CompanyFields>,
  startDate: string | null,
): Promise<Company> {
  return store.update('company', COMPANY_ID, (company) => {
    const setting = { ...company, ...changes };
    if (isSameVatSetting(company, setting)) return changes;
    assertNoProblems(listStartDateProblems(startDate, getToday(store)));
    return { ...changes, ...changeVatSetting(company, setting, startDate) };
  });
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

import type { CompanyFields } from '../records/company';
import type { CustomerFields } from '../records/customer';
import { RECIPIENT_FIELDS, SENDER_FIELDS, type Letterhead } from '../records/letterhead';
import { pickFields } from '../records/pick-fields';
import type { ProjectFields } from '../records/project';
import { isVatRegistered } from './vat';

export function createLetterhead(
  company: CompanyFields,
  customer: CustomerFields | undefined,
  project: ProjectFields | undefined,
): Letterhead {
  return {
    company: {
      ...pickFields(company, SENDER_FIELDS),
      vatNo: isVatRegistered(company) ? company.vatNo : '',
    },
    customer: customer ? pickFields(customer, RECIPIENT_FIELDS) : null,
    projectTitle: project?.title ?? '',
    siteAddress: project?.siteAddress ?? '',
    language: customer?.language ?? company.language,
    formatLocale: company.formatLocale,
  };
}

import { mergeRecords } from '../merge/merge-records';
import { companyFields, type Company, type CompanyFields } from '../records/company';
import { pickFields } from '../records/pick-fields';

/**
 * Returns the fields to write over a company that was onboarded separately from the backup's.
 * If that is the `sameFirm`, its later edits stay, as do the values that the backup leaves empty.
 */
export function getRestoredCompanyFields(
  backup: Company,
  sameFirm: Company | null,
): Partial<CompanyFields> {
  const fieldNames = companyFields.props.map((property) => property.key);
  if (!sameFirm) return pickFields(backup, fieldNames);

  const merged = mergeRecords('company', backup, sameFirm).record;
  return pickFields(
    merged,
    fieldNames.filter((field) => merged[field] !== '' && merged[field] !== null),
  );
}

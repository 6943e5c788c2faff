import { listStartDateProblems } from '@craftsman/domain/company/vat-history';
import type { ReactNode } from 'react';
import { useToday } from '../../data/store/use-today';
import { Checkbox } from '../../ui/fields/checkbox';
import { DateField } from '../../ui/fields/date-field';
import { useLocalization } from '../../ui/localization';

interface VatStartFieldsProps {
  /** `null` corrects the current method from its own first day. */
  startDate: string | null;
  onChange: (startDate: string | null) => void;
}

export function VatStartFields({ startDate, onChange }: VatStartFieldsProps): ReactNode {
  const { t, translateProblem } = useLocalization();
  const today = useToday();
  const [problem] = listStartDateProblems(startDate, today);
  return (
    <>
      {startDate !== null && (
        <DateField
          label={t('company.vatStartDate')}
          hint={t('company.vatStartDateHint')}
          value={startDate}
          onChange={onChange}
          error={problem && translateProblem(problem)}
        />
      )}
      <Checkbox
        label={t('company.vatCorrection')}
        hint={t('company.vatCorrectionHint')}
        value={startDate === null}
        onChange={(isCorrection) => onChange(isCorrection ? null : today)}
      />
    </>
  );
}

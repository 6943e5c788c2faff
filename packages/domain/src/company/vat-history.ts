import { getPeriodBefore, type Period } from '../ledger/period';
import { compareDecimals } from '../money/decimal';
import type { CompanyFields } from '../records/company';
import { createProblem, type Problem } from '../result';
import { addDays, MAX_DATE, MIN_DATE } from '../time/plain-date';

export type VatSetting = Pick<CompanyFields, 'vatMethod' | 'netTaxRate'>;
export type VatHistory = VatSetting & Pick<CompanyFields, 'earlierVatMethods'>;
export type VatPeriod = VatSetting & Period;

export function isSameVatSetting(left: VatSetting, right: VatSetting): boolean {
  if (left.vatMethod !== right.vatMethod) return false;
  return (
    left.vatMethod !== 'netTaxRate' || compareDecimals(left.netTaxRate, right.netTaxRate) === 0
  );
}

export function getVatSettingOn(history: VatHistory, date: string): VatSetting {
  return history.earlierVatMethods.find(({ endDate }) => date <= endDate) ?? history;
}

/** Splits `period` at each change of the method or of the net tax rate, oldest part first. */
export function splitByVatSetting(history: VatHistory, period: Period): VatPeriod[] {
  const settings = [...history.earlierVatMethods, { ...history, endDate: MAX_DATE }];
  return settings
    .map(({ vatMethod, netTaxRate, endDate }, index) => {
      const previous = settings[index - 1];
      const startDate = previous ? addDays(previous.endDate, 1) : MIN_DATE;
      return {
        vatMethod,
        netTaxRate,
        startDate: startDate > period.startDate ? startDate : period.startDate,
        endDate: endDate < period.endDate ? endDate : period.endDate,
      };
    })
    .filter(({ startDate, endDate }) => startDate <= endDate);
}

/** Drafts follow the current method, so it cannot start after `today`. */
export function listStartDateProblems(startDate: string | null, today: string): Problem[] {
  return startDate !== null && startDate > today ? [createProblem('dateInFuture')] : [];
}

function listSettingsBefore(history: VatHistory, date: string): VatHistory['earlierVatMethods'] {
  return splitByVatSetting(history, getPeriodBefore(date)).map(
    ({ vatMethod, netTaxRate, endDate }) => ({ vatMethod, netTaxRate, endDate }),
  );
}

/**
 * Applies `setting` to every day from `startDate` on. A `startDate` of `null` corrects the current
 * setting from its own first day.
 */
export function changeVatSetting(
  history: VatHistory,
  setting: VatSetting,
  startDate: string | null,
): VatHistory {
  const earlier =
    startDate === null ? history.earlierVatMethods : listSettingsBefore(history, startDate);
  const previous = earlier[earlier.length - 1];
  const continuesPrevious = previous !== undefined && isSameVatSetting(previous, setting);
  return {
    vatMethod: setting.vatMethod,
    netTaxRate: setting.netTaxRate,
    earlierVatMethods: continuesPrevious ? earlier.slice(0, -1) : earlier,
  };
}

import {
  getCalendarPeriod,
  isInPeriod,
  PERIOD_UNITS,
  type Period,
  type PeriodUnit,
} from '@craftsman/domain/ledger/period';
import { plainDate } from '@craftsman/domain/records/field-types';
import type { Formats } from '@craftsman/i18n/formats';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useToday } from '../../../data/store/use-today';
import { IconButton } from '../../../ui/button';
import { DateField } from '../../../ui/fields/date-field';
import { SegmentedField } from '../../../ui/fields/segmented-field';
import { Row } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { Text } from '../../../ui/text';

const PERIOD_MODES = [...PERIOD_UNITS, 'custom'] as const;
const HALF_STYLE = { flexGrow: 1, flexShrink: 1, flexBasis: 320 };

interface PeriodSelection {
  mode: (typeof PERIOD_MODES)[number];
  period: Period;
}

/** The selection lives in the URL. The default is the current quarter, the usual VAT period. */
export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const params = useLocalSearchParams<{ mode?: string; startDate?: string; endDate?: string }>();
  const mode = PERIOD_MODES.find((name) => name === params.mode) ?? 'quarter';
  const startDate = plainDate.allows(params.startDate) ? params.startDate : today;
  const endDate = plainDate.allows(params.endDate) ? params.endDate : today;
  return {
    mode,
    period: mode === 'custom' ? { startDate, endDate } : getCalendarPeriod(mode, startDate),
  };
}

function selectPeriod({ mode, period }: PeriodSelection): void {
  router.setParams({ mode, ...period });
}

function formatPeriod(unit: PeriodUnit, { startDate, endDate }: Period, formats: Formats): string {
  if (unit === 'year') return startDate.slice(0, 4);
  return unit === 'month'
    ? formats.formatMonthAndYear(startDate)
    : formats.formatDateRange(startDate, endDate);
}

function PeriodStepper({ unit, period }: { unit: PeriodUnit; period: Period }): ReactNode {
  const { t, formats } = useLocalization();
  const movePeriod = (offset: number): void =>
    selectPeriod({ mode: unit, period: getCalendarPeriod(unit, period.startDate, offset) });
  return (
    <Row justify="space-between" style={HALF_STYLE}>
      <IconButton label={t('summary.previous')} icon={ChevronLeft} onPress={() => movePeriod(-1)} />
      <Text bold align="center" aria-live="polite">
        {formatPeriod(unit, period, formats)}
      </Text>
      <IconButton label={t('summary.next')} icon={ChevronRight} onPress={() => movePeriod(1)} />
    </Row>
  );
}

function PeriodDateFields({ period }: { period: Period }): ReactNode {
  const { t } = useLocalization();
  const changePeriod = (changes: Partial<Period>): void =>
    selectPeriod({ mode: 'custom', period: { ...period, ...changes } });
  return (
    <Row align="flex-start" style={HALF_STYLE}>
      <DateField
        label={t('fields.startDate')}
        labelHidden
        value={period.startDate}
        onChange={(startDate) => changePeriod({ startDate })}
        style={{ flex: 1 }}
      />
      <DateField
        label={t('fields.endDate')}
        labelHidden
        value={period.endDate}
        onChange={(endDate) => changePeriod({ endDate })}
        error={period.endDate < period.startDate ? t('problems.endBeforeStart') : undefined}
        style={{ flex: 1 }}
      />
    </Row>
  );
}

export function PeriodPicker({ mode, period }: PeriodSelection): ReactNode {
  const { t } = useLocalization();
  const today = useToday();

  function changeMode(newMode: PeriodSelection['mode']): void {
    const anchorDate = isInPeriod(today, period) ? today : period.startDate;
    selectPeriod({
      mode: newMode,
      period: newMode === 'custom' ? period : getCalendarPeriod(newMode, anchorDate),
    });
  }

  return (
    <Row wrap align="flex-start">
      <SegmentedField
        label={t('summary.period')}
        labelHidden
        value={mode}
        onChange={changeMode}
        options={PERIOD_MODES.map((value) => ({ value, label: t(`summary.periods.${value}`) }))}
        style={HALF_STYLE}
      />
      {mode === 'custom' ? (
        <PeriodDateFields period={period} />
      ) : (
        <PeriodStepper unit={mode} period={period} />
      )}
    </Row>
  );
}

import { ALL_CATEGORIES } from '@craftsman/domain/ledger/manual-entry';
import { getCalendarPeriod } from '@craftsman/domain/ledger/period';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import type { LedgerFilter } from '../../data/ledger/ledger-entries';
import { useRecord } from '../../data/store/use-record';
import { useToday } from '../../data/store/use-today';
import { Button, IconButton } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import type { Option } from '../../ui/fields/option-sheet-field';
import { SelectField } from '../../ui/fields/select-field';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { RecordSearchField } from '../common/record-search-field';
import { ProjectField } from '../projects/project-field';

const PERIOD_OPTION_COUNT = 12;

interface LedgerFilterBarProps {
  filter: LedgerFilter;
  onChange: (changes: Partial<LedgerFilter>) => void;
}

function listTypeOptions({ t }: Localization): Option<string>[] {
  return [
    { value: 'income', label: t('summary.income') },
    { value: 'expense', label: t('summary.expenses') },
    ...ALL_CATEGORIES.map((value) => ({ value, label: t(`ledger.categories.${value}`) })),
  ];
}

/** `datePrefix` is a month such as `2027-01`, a year, or empty. */
function formatDatePrefix(datePrefix: string, { formats }: Localization): string {
  return datePrefix.includes('-') ? formats.formatMonthAndYear(`${datePrefix}-01`) : datePrefix;
}

/** The most recent months, then the most recent years. */
function listPeriodOptions(localization: Localization, today: string): Option<string>[] {
  const listStartDates = (unit: 'month' | 'year'): string[] =>
    Array.from(
      { length: PERIOD_OPTION_COUNT },
      (_, index) => getCalendarPeriod(unit, today, -index).startDate,
    );
  return [
    ...listStartDates('month').map((date) => date.slice(0, 7)),
    ...listStartDates('year').map((date) => date.slice(0, 4)),
  ].map((value) => ({ value, label: formatDatePrefix(value, localization) }));
}

export function LedgerFilterBar({ filter, onChange }: LedgerFilterBarProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const project = useRecord('projects', filter.projectId || null);
  const allOption = { value: '', label: t('common.all') };
  const typeOptions = listTypeOptions(localization);
  const today = useToday();
  const filterDescription = joinNonEmpty([
    typeOptions.find((option) => option.value === filter.type)?.label,
    formatDatePrefix(filter.datePrefix, localization),
    project?.title,
  ]);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <Column gap="xs">
      <Row gap="xs">
        <Column flex={1}>
          <RecordSearchField
            collections={['ledgerEntries', 'projects', 'customers']}
            value={filter.search}
            onChange={(search) => onChange({ search })}
          />
        </Column>
        <IconButton
          label={t('common.filter')}
          icon={ListFilter}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {filterDescription !== '' && (
        <Row justify="space-between">
          <Text bold>{filterDescription}</Text>
          <Button
            variant="plain"
            label={t('common.clear')}
            onPress={() => onChange({ type: '', datePrefix: '', projectId: '' })}
          />
        </Row>
      )}
      {isSheetOpen && (
        <Sheet
          title={t('common.filter')}
          onClose={closeSheet}
          footer={
            <ButtonBar>
              <Button variant="primary" label={t('common.done')} onPress={closeSheet} />
            </ButtonBar>
          }
        >
          <SelectField
            label={t('ledger.category')}
            options={[allOption, ...typeOptions]}
            value={filter.type}
            onChange={(type) => onChange({ type })}
          />
          <SelectField
            label={t('summary.period')}
            options={[allOption, ...listPeriodOptions(localization, today)]}
            value={filter.datePrefix}
            onChange={(datePrefix) => onChange({ datePrefix })}
          />
          <ProjectField
            value={filter.projectId || null}
            onSelect={({ id }) => onChange({ projectId: id })}
            onClear={() => onChange({ projectId: '' })}
          />
        </Sheet>
      )}
    </Column>
  );
}

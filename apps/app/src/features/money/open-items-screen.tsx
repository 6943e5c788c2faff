import { groupBy } from '@craftsman/domain/lists/group-by';
import {
  AGE_GROUPS,
  getAgeGroup,
  sumOpenAmounts,
  type AgeGroup,
} from '@craftsman/domain/payments/open-items';
import type { Document } from '@craftsman/domain/records/document';
import type { Translate } from '@craftsman/i18n/translator';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { listOpenInvoices } from '../../data/payments/open-items';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { MoneySums } from './money-sums';
import { OpenInvoiceRow } from './open-invoice-row';

const DAY_RANGES = {
  upTo30: { min: 1, max: 30 },
  upTo60: { min: 31, max: 60 },
  upTo90: { min: 61, max: 90 },
};

interface Group {
  id: AgeGroup;
  invoices: Document[];
}

function getGroupLabel(group: AgeGroup, t: Translate): string {
  if (group === 'overpaid') return t('payments.overpaid');
  if (group === 'notDue' || group === 'over90') return t(`money.${group}`);
  return t('money.overdueRange', DAY_RANGES[group]);
}

/** Lists each age group that has invoices, followed by them. */
function listRows(openInvoices: Document[], today: string): (Group | Document)[] {
  const invoicesByGroup = groupBy(openInvoices, (invoice) => [getAgeGroup(invoice, today)]);
  return AGE_GROUPS.flatMap((id) => {
    const invoices = invoicesByGroup.get(id);
    return invoices ? [{ id, invoices }, ...invoices] : [];
  });
}

function GroupHeader({ id, invoices }: Group): ReactNode {
  const { t } = useLocalization();
  return (
    <Row justify="space-between" style={useStyles().header}>
      <Text bold role="heading" aria-level={2}>
        {getGroupLabel(id, t)}
      </Text>
      <MoneySums sums={sumOpenAmounts(invoices)} bold align="end" />
    </Row>
  );
}

export function OpenItemsScreen(): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const invoices = useQuery(listOpenInvoices);
  return (
    <Screen title={t('money.openItems')} backHref="/money" scrolls={false}>
      <PagedList
        items={invoices && listRows(invoices, today)}
        emptyState={<EmptyState icon={CircleCheck} title={t('money.allPaid')} />}
        renderRow={(row) =>
          'invoices' in row ? <GroupHeader {...row} /> : <OpenInvoiceRow invoice={row} />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ tones }) => ({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: tones.neutral.background,
  },
}));

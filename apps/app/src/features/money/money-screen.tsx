import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { loadReceivables, loadUnbilledWork, sumUnansweredQuotes } from '../../data/money/overview';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { ListCard, Section } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { SECTIONS } from '../shell/sections';
import { OpenInvoiceRow } from './open-invoice-row';
import { TotalTile } from './total-tile';

const SUBSECTIONS = ['quotes', 'invoices', 'ledger', 'summary'] as const;

export function MoneyScreen(): ReactNode {
  const { t } = useLocalization();
  const { hasSidebar } = useTheme();
  const today = useToday();
  const receivables = useQuery(loadReceivables, today);
  const unbilledWork = useQuery(loadUnbilledWork);
  const quotes = useQuery(sumUnansweredQuotes, today);

  return (
    <Screen title={t('navigation.money')}>
      <Row wrap gap={hasSidebar ? 'md' : 'sm'} align="stretch">
        <TotalTile
          label={t('money.openItems')}
          icon={Hourglass}
          tone="info"
          total={receivables?.open}
          href="/money/open-items"
        />
        <TotalTile
          label={t('documents.status.overdue')}
          icon={ClockAlert}
          tone="danger"
          total={receivables?.overdue}
          href="/money/open-items"
        />
        <TotalTile
          label={t('money.unbilledReports')}
          icon={ClipboardList}
          tone="warning"
          total={unbilledWork?.total}
          href="/money/unbilled"
        />
        <TotalTile
          label={t('money.unansweredQuotes')}
          icon={SECTIONS.quotes.icon}
          tone="info"
          total={quotes}
          href="/quotes?stage=open"
        />
      </Row>
      {!!receivables?.overdue.count && (
        <Section title={t('money.longestOverdue')}>
          <ListCard>
            {receivables.longestOverdue.map((invoice) => (
              <OpenInvoiceRow key={invoice.id} invoice={invoice} />
            ))}
          </ListCard>
        </Section>
      )}
      <ListCard>
        {!hasSidebar &&
          SUBSECTIONS.map((name) => (
            <ListRow key={name} {...SECTIONS[name]} title={t(`navigation.${name}`)} />
          ))}
        <ListRow icon={Landmark} title={t('bank.title')} href="/money/bank" />
        <ListRow icon={Plus} title={t('ledger.new')} href="/ledger/new" />
      </ListCard>
    </Screen>
  );
}

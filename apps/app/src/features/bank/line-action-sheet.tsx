import type { LineAction, LineProposal } from '@craftsman/domain/bank/line-proposal';
import { isIncomeLine } from '@craftsman/domain/bank/statement-line';
import { CATEGORIES, getUsualVatRate } from '@craftsman/domain/ledger/manual-entry';
import { getRecipientName } from '@craftsman/domain/payments/invoice-account';
import { getOpenAmount } from '@craftsman/domain/payments/open-items';
import type { Document } from '@craftsman/domain/records/document';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Formats } from '@craftsman/i18n/formats';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { listPayableInvoices } from '../../data/bank/payable-invoices';
import { useCompany } from '../../data/company/use-company';
import { usePagedQuery } from '../../data/store/use-query';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { ListCard, Section } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { PickerSheet } from '../../ui/overlays/picker-sheet';
import { Sheet } from '../../ui/overlays/sheet';
import { VatRateField } from '../forms/option-fields';
import { usePicker, type PickerCallbacks } from '../forms/record-picker';
import { CategoryField } from '../ledger/category-field';
import { ProposalRow } from './proposal-row';

function describeInvoice(invoice: Document, formats: Formats): { title: string; subtitle: string } {
  const openAmount = formats.formatMoney(getOpenAmount(invoice), invoice.currency);
  return { title: getRecipientName(invoice), subtitle: joinNonEmpty([invoice.number, openAmount]) };
}

function InvoicePicker({
  currency,
  ...callbacks
}: PickerCallbacks<Document> & { currency: string }): ReactNode {
  const { t, formats } = useLocalization();
  const [search, setSearch] = useState('');
  const { items, loadMore } = usePagedQuery(listPayableInvoices, { search, currency });
  return (
    <PickerSheet
      {...callbacks}
      title={t('bank.chooseInvoice')}
      items={items}
      loadMore={loadMore}
      search={{ value: search, onChange: setSearch }}
      describeItem={(invoice) => describeInvoice(invoice, formats)}
    />
  );
}

/** Lets the user decide what a statement line is. Nothing is booked yet. */
export function LineActionSheet({
  proposal,
  onSelect,
  onClose,
}: PickerCallbacks<LineAction> & { proposal: LineProposal }): ReactNode {
  const { t, formats } = useLocalization();
  const company = useCompany();
  const { line, action, suggestions } = proposal;
  const kind = isIncomeLine(line) ? 'income' : 'expense';
  const createEntryAction = (category: string): LineAction & { type: 'createEntry' } => ({
    type: 'createEntry',
    category,
    vatRate: getUsualVatRate(company, category),
  });
  const [entryAction, setEntryAction] = useState(
    action.type === 'createEntry' ? action : createEntryAction(CATEGORIES[kind][0]),
  );
  const selectInvoice = (invoice: Document): void => onSelect({ type: 'payInvoice', invoice });
  const { picker, openPicker } = usePicker(selectInvoice);

  const footer = (
    <ButtonBar>
      <Button label={t('bank.skip')} onPress={() => onSelect({ type: 'skip' })} />
      <Button
        variant={kind === 'expense' ? 'primary' : 'secondary'}
        label={t(kind === 'expense' ? 'bank.asExpense' : 'bank.asIncome')}
        onPress={() => onSelect(entryAction)}
      />
    </ButtonBar>
  );
  return (
    <Sheet title={t('bank.assign')} onClose={onClose} footer={footer}>
      <ListCard>
        <ProposalRow proposal={proposal} />
      </ListCard>
      {kind === 'income' && (
        <Section title={t(suggestions.length > 0 ? 'bank.suggestions' : 'create.invoice')}>
          <ListCard>
            {suggestions.map((invoice) => (
              <ListRow
                key={invoice.id}
                {...describeInvoice(invoice, formats)}
                icon={ReceiptText}
                onPress={() => selectInvoice(invoice)}
              />
            ))}
            <ListRow icon={Search} title={t('bank.chooseInvoice')} onPress={openPicker} />
          </ListCard>
        </Section>
      )}
      <Row gap="md" align="flex-start">
        <CategoryField
          kind={kind}
          value={entryAction.category}
          onChange={(category) => setEntryAction(createEntryAction(category))}
          style={{ flex: 3 }}
        />
        {entryAction.vatRate !== null && (
          <VatRateField
            value={entryAction.vatRate}
            onChange={(vatRate) => setEntryAction({ ...entryAction, vatRate })}
            style={{ flex: 2 }}
          />
        )}
      </Row>
      {picker && <InvoicePicker {...picker} currency={line.currency} />}
    </Sheet>
  );
}

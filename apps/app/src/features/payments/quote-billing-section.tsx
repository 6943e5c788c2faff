import { subtractAmount } from '@craftsman/domain/money/decimal';
import { calculateBilledAmount, canBillOnAccount } from '@craftsman/domain/payments/on-account';
import type { Document } from '@craftsman/domain/records/document';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { listBillingDocuments } from '../../data/payments/quote-billing';
import { useQuery } from '../../data/store/use-query';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card, ListCard, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { ValueRow } from '../../ui/value-row';
import { DocumentRow } from '../documents/document-row';
import { OnAccountSheet } from './on-account-sheet';

/** The invoices of an issued quote, and the way to a further one on account. */
export function QuoteBillingSection({ quote }: { quote: Document }): ReactNode {
  const { t, formats } = useLocalization();
  const documents = useQuery(listBillingDocuments, quote.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!documents) return null;

  const billing = { quote, documents };
  const billedAmount = calculateBilledAmount(billing);
  const isBillable = canBillOnAccount(billing);
  if (!isBillable && documents.length === 0) return null;

  return (
    <Section title={t('navigation.invoices')}>
      {isBillable && (
        <Card>
          <Column gap="sm">
            <ValueRow
              label={t('money.invoiced')}
              value={formats.formatMoney(billedAmount, quote.currency)}
            />
            <ValueRow
              bold
              label={t('payments.leftToInvoice')}
              value={formats.formatMoney(subtractAmount(quote.total, billedAmount), quote.currency)}
            />
          </Column>
          <ButtonBar>
            <Button
              label={t('payments.onAccount')}
              icon={Percent}
              onPress={() => setIsSheetOpen(true)}
            />
          </ButtonBar>
        </Card>
      )}
      <ListCard>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} customerName="" />
        ))}
      </ListCard>
      {isSheetOpen && <OnAccountSheet billing={billing} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}

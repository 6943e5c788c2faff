import { isZero, negateAmount, sumAmounts } from '@craftsman/domain/money/decimal';
import type { Totals } from '@craftsman/domain/money/totals';
import type { DocumentContent } from '@craftsman/domain/records/document';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import type { ReactNode } from 'react';
import { Column, Divider } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { ValueRow } from '../../ui/value-row';
import { VatRateRows } from '../ledger/vat-rate-rows';

export function TotalsSummary({
  content,
  totals,
}: {
  content: DocumentContent;
  totals: Totals;
}): ReactNode {
  const { t, formats } = useLocalization();
  const { formatAmount, formatPercent } = formats;
  const hasDiscount = !isZero(content.docDiscountPct);
  return (
    <Column gap="sm">
      <ValueRow label={t('documents.totals.subtotal')} value={formatAmount(totals.linesTotal)} />
      {hasDiscount && (
        <ValueRow
          label={t('documents.totals.discount', { rate: formatPercent(content.docDiscountPct) })}
          value={formatAmount(negateAmount(totals.discount))}
        />
      )}
      {content.deductions.map(({ invoiceId, number, amounts }) => (
        <ValueRow
          key={invoiceId}
          label={joinNonEmpty([t('documents.kinds.onAccount'), isolateLeftToRight(number)], ' ')}
          value={formatAmount(negateAmount(sumAmounts(amounts.map((amount) => amount.net))))}
        />
      ))}
      {content.chargesVat && (hasDiscount || content.deductions.length > 0) && (
        <ValueRow label={t('documents.totals.net')} value={formatAmount(totals.subtotal)} />
      )}
      {content.chargesVat && <VatRateRows amounts={totals.amounts} />}
      {!isZero(totals.rounding) && (
        <ValueRow label={t('documents.totals.rounding')} value={formatAmount(totals.rounding)} />
      )}
      <Divider />
      <ValueRow
        bold
        label={t('fields.total')}
        value={formats.formatMoney(totals.total, content.currency)}
      />
    </Column>
  );
}

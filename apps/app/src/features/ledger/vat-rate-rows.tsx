import type { VatAmount } from '@craftsman/domain/records/document';
import type { ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { ValueRow } from '../../ui/value-row';

export function VatRateRows({ amounts }: { amounts: VatAmount[] }): ReactNode {
  const { t, formats } = useLocalization();
  return amounts.map(({ vatRate, net, vat }) => (
    <ValueRow
      key={vatRate}
      label={t('documents.totals.vat', {
        rate: formats.formatPercent(vatRate),
        net: formats.formatAmount(net),
      })}
      value={formats.formatAmount(vat)}
    />
  ));
}

import type { Money } from '@craftsman/domain/payments/open-items';
import type { ComponentProps, ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';

const SPACE_BESIDE_CURRENCY = /(?<=[A-Z])\u00a0|\u00a0(?=[A-Z])/;

/** One line per currency, since currencies are never added together. Large text may wrap at the currency. */
export function MoneySums({
  sums,
  ...textProps
}: { sums: Money[] } & ComponentProps<typeof Text>): ReactNode {
  const { formats } = useLocalization();
  const zero = { currency: useCompany().currency, amount: '0' };
  return (
    <Column>
      {(sums.length > 0 ? sums : [zero]).map(({ currency, amount }) => (
        <Text key={currency} numeric {...textProps}>
          {formats.formatMoney(amount, currency).replace(SPACE_BESIDE_CURRENCY, ' ')}
        </Text>
      ))}
    </Column>
  );
}

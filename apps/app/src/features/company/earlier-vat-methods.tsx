import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { Section } from '../../ui/card';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { describeEarlierVatMethod } from './describe-earlier-vat-method';

export function EarlierVatMethods(): ReactNode {
  const localization = useLocalization();
  const { earlierVatMethods } = useCompany();
  if (earlierVatMethods.length === 0) return null;
  return (
    <Section title={localization.t('company.earlierVatMethods')}>
      {earlierVatMethods.map((method) => (
        <Text key={method.endDate} color="secondaryText">
          {describeEarlierVatMethod(method, localization)}
        </Text>
      ))}
    </Section>
  );
}

import { deductsInputVat, type VatSummary } from '@craftsman/domain/ledger/summary';
import type { Currency } from '@craftsman/domain/records/field-types';
import type { ReactNode } from 'react';
import { useCompany } from '../../../data/company/use-company';
import { Card, Section } from '../../../ui/card';
import { Column, Divider } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { Text } from '../../../ui/text';
import { ValueRow } from '../../../ui/value-row';
import { VatRateRows } from '../vat-rate-rows';

export function VatSection({ vat, currency }: { vat: VatSummary; currency: Currency }): ReactNode {
  const { t, formats } = useLocalization();
  const company = useCompany();
  if (company.vatMethod === 'notRegistered') return null;

  const methodLabel = (
    <Text variant="caption" color="secondaryText">
      {t(`company.vatMethods.${company.vatMethod}`)}
    </Text>
  );
  return (
    <Section title={t('fields.vatRate')} action={methodLabel}>
      <Card>
        <Column gap="sm">
          <ValueRow
            label={t('summary.turnover')}
            value={formats.formatAmount(vat.turnover.amount)}
          />
          <VatRateRows amounts={vat.turnover.vatSplit} />
          <ValueRow
            bold
            label={t('summary.vatCollected')}
            value={formats.formatAmount(vat.collected)}
          />
        </Column>
        <Divider />
        {deductsInputVat(company) ? (
          <Column gap="sm">
            <VatRateRows amounts={vat.purchases} />
            <ValueRow bold label={t('summary.inputVat')} value={formats.formatAmount(vat.input)} />
          </Column>
        ) : (
          <VatRateRows
            amounts={[{ vatRate: company.netTaxRate, net: vat.turnover.amount, vat: vat.owed }]}
          />
        )}
        <Divider />
        <ValueRow
          bold
          label={t('summary.vatOwed')}
          value={formats.formatMoney(vat.owed, currency)}
        />
      </Card>
    </Section>
  );
}

import { deductsInputVat } from '@craftsman/domain/company/vat';
import type { Period } from '@craftsman/domain/ledger/period';
import type { VatPart, VatSummary } from '@craftsman/domain/ledger/vat-summary';
import type { Currency } from '@craftsman/domain/records/field-types';
import type { ReactNode } from 'react';
import { Card, Section } from '../../../ui/card';
import { Column, Divider } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { Text } from '../../../ui/text';
import { ValueRow } from '../../../ui/value-row';
import { VatRateRows } from '../vat-rate-rows';

interface VatSectionProps {
  vat: VatSummary;
  period: Period;
  currency: Currency;
}

function VatPartSection({
  part,
  period,
  currency,
}: { part: VatPart } & Omit<VatSectionProps, 'vat'>): ReactNode {
  const { t, formats } = useLocalization();
  const { startDate, endDate, turnover, isTransition } = part;
  const coversPeriod = startDate === period.startDate && endDate === period.endDate;
  const methodLabel = (
    <Text variant="caption" color="secondaryText">
      {t(`company.vatMethods.${part.vatMethod}`)}
    </Text>
  );
  return (
    <Section
      title={t(isTransition ? 'summary.openAtChange' : 'fields.vatRate')}
      action={!isTransition && methodLabel}
    >
      <Card>
        <Column gap="sm">
          {!coversPeriod && (
            <Text variant="caption" color="secondaryText">
              {formats.formatDateRange(startDate, endDate)}
            </Text>
          )}
          <ValueRow label={t('summary.turnover')} value={formats.formatAmount(turnover.amount)} />
          <VatRateRows amounts={turnover.vatSplit} />
          <ValueRow
            bold
            label={t('summary.vatCollected')}
            value={formats.formatAmount(part.collected)}
          />
        </Column>
        {deductsInputVat(part) && !isTransition && (
          <>
            <Divider />
            <Column gap="sm">
              <VatRateRows amounts={part.purchases} />
              <ValueRow
                bold
                label={t('summary.inputVat')}
                value={formats.formatAmount(part.input)}
              />
            </Column>
          </>
        )}
        {part.vatMethod === 'netTaxRate' && (
          <>
            <Divider />
            <VatRateRows
              amounts={[{ vatRate: part.netTaxRate, net: turnover.amount, vat: part.owed }]}
            />
          </>
        )}
        <Divider />
        <ValueRow
          bold
          label={t('summary.vatOwed')}
          value={formats.formatMoney(part.owed, currency)}
        />
      </Card>
    </Section>
  );
}

export function VatSection({ vat, period, currency }: VatSectionProps): ReactNode {
  const { t, formats } = useLocalization();
  return (
    <>
      {vat.parts.map((part) => (
        <VatPartSection
          key={`${part.startDate}/${part.isTransition}`}
          part={part}
          period={period}
          currency={currency}
        />
      ))}
      {vat.parts.length > 1 && (
        <Card>
          <ValueRow
            bold
            label={t('summary.totalVatOwed')}
            value={formats.formatMoney(vat.owed, currency)}
          />
        </Card>
      )}
    </>
  );
}

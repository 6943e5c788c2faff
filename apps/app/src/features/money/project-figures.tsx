import { isVatRegistered } from '@craftsman/domain/company/vat';
import type { ProjectFigures as Figures } from '@craftsman/domain/ledger/project-figures';
import type { Project } from '@craftsman/domain/records/project';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { loadProjectFigures } from '../../data/money/project-figures';
import { useQuery } from '../../data/store/use-query';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { ValueRow } from '../../ui/value-row';
import { SECTIONS } from '../shell/sections';
import { AmountBar } from './amount-bar';

function FiguresCard({ figures }: { figures: Figures }): ReactNode {
  const { t, formats } = useLocalization();
  const { colors, tones } = useTheme();
  const company = useCompany();
  const hours = formats.formatQuantity(figures.hours);
  const rows = [
    { label: t('money.quoted'), amount: figures.quoted, color: colors.primary },
    { label: t('money.worked', { hours }), amount: figures.worked, color: colors.inputBorder },
    { label: t('money.spent'), amount: figures.spent, color: colors.inputBorder },
    { label: t('money.invoiced'), amount: figures.invoiced, color: colors.primary },
    { label: t('documents.status.paid'), amount: figures.paid, color: tones.success.text },
  ];
  const amounts = rows.map((row) => row.amount);
  return (
    <Card>
      {rows.map(({ label, amount, color }) => (
        <Column key={label} gap="xs">
          <ValueRow label={label} value={formats.formatMoney(amount, figures.currency)} />
          <AmountBar amount={amount} scaleAmounts={amounts} color={color} />
        </Column>
      ))}
      {isVatRegistered(company) && (
        <Text variant="caption" color="secondaryText">
          {t('summary.excludesVat')}
        </Text>
      )}
    </Card>
  );
}

/** Renders nothing until the project has an issued document, a report or a ledger entry. */
export function ProjectFigures({ project }: { project: Project }): ReactNode {
  const { t } = useLocalization();
  const figuresPerCurrency = useQuery(loadProjectFigures, project.id) ?? [];
  if (figuresPerCurrency.length === 0) return null;

  const ledgerLink = (
    <Button
      variant="plain"
      label={t('navigation.ledger')}
      icon={SECTIONS.ledger.icon}
      href={`/ledger?projectId=${project.id}`}
    />
  );
  return (
    <Section title={t('navigation.money')} action={ledgerLink}>
      {figuresPerCurrency.map((figures) => (
        <FiguresCard key={figures.currency} figures={figures} />
      ))}
    </Section>
  );
}

import type { ReactNode } from 'react';
import { Column, Divider, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import type { Difference } from './describe-differences';

function ValueCell({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column role="cell" flex={1}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}

export function DifferenceTable({ differences }: { differences: Difference[] }): ReactNode {
  const { t } = useLocalization();
  if (differences.length === 0) return null;
  return (
    <Column role="table" gap="sm">
      <Row role="row" gap="lg" align="flex-end">
        {[t('notices.currentVersion'), t('notices.otherVersion')].map((heading) => (
          <Column key={heading} role="columnheader" flex={1}>
            <Text variant="caption" bold>
              {heading}
            </Text>
          </Column>
        ))}
      </Row>
      <Divider />
      {differences.map(({ field, label, currentText, otherText }) => (
        <Row key={field} role="row" gap="lg" align="flex-start">
          <ValueCell label={label} value={currentText} />
          <ValueCell label={label} value={otherText} />
        </Row>
      ))}
    </Column>
  );
}

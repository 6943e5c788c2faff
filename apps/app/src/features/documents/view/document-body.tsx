import { isBlankLine } from '@craftsman/domain/documents/lines';
import { calculateTotals } from '@craftsman/domain/money/totals';
import type { Document } from '@craftsman/domain/records/document';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ListCard, Section } from '../../../ui/card';
import { useLocalization } from '../../../ui/localization';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { ValueRow } from '../../../ui/value-row';
import { getDueDateLabel } from '../document-name';
import { LineRow } from '../line-row';
import { TotalsSummary } from '../totals-summary';

function DocumentFacts({ document }: { document: Document }): ReactNode {
  const { t, formats } = useLocalization();
  const { date, dueDate, workStartDate, workEndDate, previousNumbers } = document;
  const periodStart = workStartDate ?? workEndDate;
  return (
    <Card style={styles.facts}>
      <ValueRow label={t('fields.date')} value={formats.formatDate(date)} />
      {dueDate !== null && (
        <ValueRow label={getDueDateLabel(document.kind, t)} value={formats.formatDate(dueDate)} />
      )}
      {periodStart !== null && (
        <ValueRow
          label={t('documents.workPeriod')}
          value={formats.formatDateRange(periodStart, workEndDate ?? periodStart)}
        />
      )}
      {previousNumbers.map((number) => (
        <ValueRow key={number} label={t('documents.previousNumber')} value={number} />
      ))}
    </Card>
  );
}

/** The whole content of a document, read-only. */
export function DocumentBody({ document }: { document: Document }): ReactNode {
  const { t } = useLocalization();
  const totals = calculateTotals(document);
  return (
    <>
      <Section title={document.title || t('documents.lines.title')}>
        {document.openingText !== '' && <Text color="secondaryText">{document.openingText}</Text>}
        <ListCard>
          {document.lines.map(
            (line, index) =>
              !isBlankLine(line) && (
                <LineRow key={line.id} line={line} total={totals.lineTotals[index]} />
              ),
          )}
          <View style={styles.totals}>
            <TotalsSummary content={document} totals={totals} />
          </View>
        </ListCard>
        {document.closingText !== '' && <Text color="secondaryText">{document.closingText}</Text>}
      </Section>
      <DocumentFacts document={document} />
    </>
  );
}

const styles = StyleSheet.create({ facts: { gap: SPACING.sm }, totals: { padding: SPACING.lg } });

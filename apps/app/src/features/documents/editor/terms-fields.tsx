import { canChangeCurrency } from '@craftsman/domain/documents/document-status';
import { moveDates } from '@craftsman/domain/documents/draft-fields';
import { MAX_LONG_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../data/store/use-today';
import { Card, Section } from '../../../ui/card';
import { Checkbox } from '../../../ui/fields/checkbox';
import { DateField } from '../../../ui/fields/date-field';
import { SegmentedField } from '../../../ui/fields/segmented-field';
import { TextField } from '../../../ui/fields/text-field';
import { Row } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { CURRENCY_OPTIONS } from '../../forms/option-fields';
import { getDueDateLabel } from '../document-name';
import type { DraftFieldsProps } from './editor-props';

function DateFields({ draft, editDraft, getFieldError }: DraftFieldsProps): ReactNode {
  const { t } = useLocalization();
  const today = useToday();

  function renderOptionalDate(
    field: 'dueDate' | 'workStartDate' | 'workEndDate',
    label: string,
  ): ReactNode {
    return (
      <DateField
        label={label}
        value={draft[field]}
        error={getFieldError(field)}
        onChange={(date) => editDraft({ ...moveDates(draft, draft.date), [field]: date })}
        onClear={() => editDraft({ [field]: null })}
        style={styles.field}
      />
    );
  }

  return (
    <>
      {draft.status === 'draft' && (
        <Checkbox
          label={t('documents.datedOnIssue')}
          value={!draft.hasCustomDate}
          onChange={(followsToday) =>
            editDraft({ ...moveDates(draft, today), hasCustomDate: !followsToday })
          }
        />
      )}
      <Row wrap gap="lg" align="flex-start">
        <DateField
          label={t('fields.date')}
          value={draft.date}
          onChange={(date) => editDraft({ ...moveDates(draft, date), hasCustomDate: true })}
          style={styles.field}
        />
        {draft.kind !== 'creditNote' &&
          renderOptionalDate('dueDate', getDueDateLabel(draft.kind, t))}
        {renderOptionalDate('workStartDate', t('documents.workStartDate'))}
        {renderOptionalDate('workEndDate', t('documents.workEndDate'))}
      </Row>
    </>
  );
}

export function TermsFields(props: DraftFieldsProps): ReactNode {
  const { t } = useLocalization();
  const { draft, editDraft } = props;
  return (
    <Section title={t('settings.sections.documents')}>
      <Card>
        <DateFields {...props} />
        {(['openingText', 'closingText'] as const).map((field) => (
          <TextField
            key={field}
            multiline
            minLineCount={2}
            maxLength={MAX_LONG_TEXT_LENGTH}
            label={t(`documents.${field}`)}
            value={draft[field]}
            onChange={(text) => editDraft({ [field]: text })}
          />
        ))}
        {canChangeCurrency(draft) && (
          <SegmentedField
            label={t('fields.currency')}
            options={CURRENCY_OPTIONS}
            value={draft.currency}
            onChange={(currency) => editDraft({ currency })}
            style={styles.currency}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 152 },
  currency: { maxWidth: 200 },
});

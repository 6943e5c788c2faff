import { MAX_SHORT_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createCustomerEdit } from '../../../data/documents/standard-texts';
import { Card } from '../../../ui/card';
import { TextField } from '../../../ui/fields/text-field';
import { Row } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { useCommand } from '../../common/use-command';
import { CustomerField } from '../../customers/customer-field';
import { ProjectField } from '../../projects/project-field';
import type { DraftFieldsProps } from './editor-props';

export function PartyFields({ draft, editDraft, getFieldError }: DraftFieldsProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  // An invoice stays in the project of the quote and the reports that it bills.
  const isProjectFixed =
    draft.projectId !== null && (draft.sourceQuoteId !== null || draft.workReportIds.length > 0);

  async function changeCustomer(customerId: string, projectId: string | null): Promise<void> {
    const edit = await runCommand(createCustomerEdit, draft, customerId);
    if (edit.ok) editDraft((current) => ({ ...edit.value(current), projectId }));
  }

  return (
    <Card>
      {draft.kind !== 'creditNote' && (
        <Row wrap gap="lg" align="flex-start">
          <CustomerField
            value={draft.customerId}
            error={getFieldError('customerId')}
            onSelect={({ id }) =>
              changeCustomer(id, isProjectFixed || id === draft.customerId ? draft.projectId : null)
            }
            style={styles.field}
          />
          {!isProjectFixed && (
            <ProjectField
              value={draft.projectId}
              customerId={draft.customerId}
              onSelect={(project) => changeCustomer(project.customerId, project.id)}
              onClear={() => editDraft({ projectId: null })}
              style={styles.field}
            />
          )}
        </Row>
      )}
      <TextField
        label={t('fields.title')}
        value={draft.title}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        onChange={(title) => editDraft({ title })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1, flexBasis: 240 } });

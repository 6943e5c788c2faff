import {
  CATEGORIES,
  checkManualEntry,
  convertToManualEntry,
  getUsualVatRate,
  manualEntryForm,
} from '@craftsman/domain/ledger/manual-entry';
import { recordId } from '@craftsman/domain/records/field-types';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { updateManualEntry } from '../../data/ledger/ledger-entries';
import { addManualEntry, deleteManualEntry } from '../../data/ledger/manual-entry-commands';
import { useToday } from '../../data/store/use-today';
import { useLocalization } from '../../ui/localization';
import { goBack } from '../../ui/navigation/go-back';
import { useToast } from '../../ui/overlays/toast';
import { RecordActions } from '../common/record-actions';
import { RouteRecord } from '../common/route-record';
import { useListBackHref } from '../common/use-back-href';
import { useCommand } from '../common/use-command';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { FormScreen } from '../forms/form-frame';
import { useCommandForm } from '../common/use-command-form';
import { AutomaticEntryScreen } from './automatic-entry-screen';
import { EntryFormFields } from './entry-form-fields';

function returnToList(): void {
  router.dismissTo('/ledger');
}

export function NewEntryScreen(): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  const runCommand = useCommand();
  const showToast = useToast();
  const backHref = useListBackHref('/ledger');
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const [category] = CATEGORIES.expense;
  const form = useCommandForm({
    draftKey: 'ledgerEntries/new',
    definition: manualEntryForm,
    checkFields: checkManualEntry,
    initialValues: {
      kind: 'expense',
      date: useToday(),
      currency: company.currency,
      amount: '',
      vatRate: getUsualVatRate(company, category),
      category,
      supplier: '',
      note: '',
      projectId: recordId.allows(projectId) ? projectId : null,
      receiptFileId: null,
    },
    save: (fields) => runCommand(addManualEntry, fields),
    onSaved() {
      showToast({ message: t('common.saved') });
      goBack('/ledger');
    },
  });
  return (
    <FormScreen form={form} title={t('ledger.new')} backHref={backHref}>
      <EntryFormFields form={form} />
    </FormScreen>
  );
}

function ManualEntryScreen({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t, formats } = useLocalization();
  const runCommand = useCommand();
  const backHref = useListBackHref('/ledger');
  const deleteWithUndo = useDeleteWithUndo('ledgerEntries', deleteManualEntry);
  const form = useCommandForm({
    draftKey: `ledgerEntries/${entry.id}`,
    definition: manualEntryForm,
    checkFields: checkManualEntry,
    initialValues: convertToManualEntry(entry),
    save: (_fields, changes) => runCommand(updateManualEntry, entry.id, changes),
    onSaved: returnToList,
  });

  async function handleDelete(): Promise<void> {
    if (await deleteWithUndo(entry.id, formats.formatMoney(entry.amount, entry.currency)))
      returnToList();
  }

  return (
    <FormScreen
      form={form}
      title={t(`ledger.types.${entry.kind}`)}
      subtitle={entry.supplier}
      backHref={backHref}
      actions={<RecordActions onDelete={handleDelete} />}
    >
      <EntryFormFields form={form} />
    </FormScreen>
  );
}

export function EntryScreen(): ReactNode {
  return (
    <RouteRecord collection="ledgerEntries">
      {(entry) =>
        entry.source === 'manual' ? (
          <ManualEntryScreen entry={entry} />
        ) : (
          <AutomaticEntryScreen entry={entry} />
        )
      }
    </RouteRecord>
  );
}

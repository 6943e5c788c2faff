import {
  canBeAnswered,
  canBeInvoiced,
  isEditable,
} from '@craftsman/domain/documents/document-status';
import type { Document } from '@craftsman/domain/records/document';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { getDocumentSection } from '../../data/documents/document-indexes';
import { duplicateDocument } from '../../data/documents/drafts';
import { answerQuote, convertQuoteToInvoice } from '../../data/documents/quotes';
import { IconButton } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { goBack } from '../../ui/navigation/go-back';
import { ActionMenu } from '../../ui/overlays/action-menu';
import { useCommand } from '../common/use-command';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { SECTIONS } from '../shell/sections';
import { getDocumentHref } from './document-href';
import { getDocumentName } from './document-name';
import { useOpenDerivedDocument } from './use-open-derived-document';

interface DocumentMenuProps {
  document: Document;
  /** Defined in the editor. */
  flushEdits?: () => Promise<boolean>;
}

export function DocumentMenu({ document, flushEdits }: DocumentMenuProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const openDerivedDocument = useOpenDerivedDocument(document.id);
  const deleteWithUndo = useDeleteWithUndo('documents');

  async function openDuplicate(): Promise<void> {
    await flushEdits?.();
    await openDerivedDocument(duplicateDocument);
  }

  async function deleteDraft(): Promise<void> {
    await flushEdits?.();
    const isDeleted = await deleteWithUndo(
      document.id,
      document.title || getDocumentName(document, t),
    );
    if (isDeleted) goBack(`/${getDocumentSection(document)}`);
  }

  const actions = [
    !flushEdits &&
      canBeInvoiced(document) &&
      document.status === 'sent' && {
        label: t('documents.createInvoice'),
        icon: SECTIONS.invoices.icon,
        onPress: () => openDerivedDocument(convertQuoteToInvoice),
      },
    document.kind !== 'creditNote' && {
      label: t('documents.duplicate'),
      icon: Copy,
      onPress: openDuplicate,
    },
    canBeAnswered(document) &&
      document.status !== 'sent' && {
        label: t('documents.answer.reopen'),
        icon: Undo2,
        onPress: () => runCommand(answerQuote, document.id, 'sent'),
      },
    document.status === 'draft' && {
      label: t('common.delete'),
      icon: Trash,
      destructive: true,
      onPress: deleteDraft,
    },
  ];
  return (
    <>
      {!flushEdits && isEditable(document) && (
        <IconButton
          label={t('common.edit')}
          icon={Pencil}
          onPress={() => router.push(`${getDocumentHref(document)}?mode=edit`)}
        />
      )}
      {actions.some(Boolean) && <ActionMenu actions={actions} />}
    </>
  );
}

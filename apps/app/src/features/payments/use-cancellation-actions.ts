import type { Document } from '@craftsman/domain/records/document';
import type { MessageKey } from '@craftsman/i18n/message-key';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CopyX from 'lucide-react-native/icons/copy-x';
import { cancelAndCopyInvoice, cancelDocument } from '../../data/payments/cancellation';
import { useLocalization } from '../../ui/localization';
import type { MenuAction } from '../../ui/overlays/action-menu';
import { useConfirmation } from '../../ui/overlays/confirmation';
import { useCommand } from '../common/use-command';
import { getDocumentHref } from '../documents/document-href';
import { getDocumentName } from '../documents/document-name';

/** Both actions ask first, because a cancellation is final. */
export function useCancellationActions(
  document: Document,
): Record<'cancel' | 'cancelAndCopy', MenuAction> {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const requestConfirmation = useConfirmation();
  const isInvoice = document.kind === 'invoice';
  const cancelLabel = t(isInvoice ? 'payments.cancelInvoice' : 'payments.cancelCreditNote');

  function confirmCancellation(confirmLabel: string, messageKey: MessageKey): Promise<boolean> {
    const title = getDocumentName(document, t);
    return requestConfirmation({ title, message: t(messageKey), confirmLabel, destructive: true });
  }

  async function handleCancel(): Promise<void> {
    const messageKey = isInvoice ? 'payments.cancelInvoiceHint' : 'payments.cancelCreditNoteHint';
    if (await confirmCancellation(cancelLabel, messageKey))
      await runCommand(cancelDocument, document.id);
  }

  async function handleCancelAndCopy(): Promise<void> {
    if (!(await confirmCancellation(t('payments.cancelAndCopy'), 'payments.cancelAndCopyHint')))
      return;
    const result = await runCommand(cancelAndCopyInvoice, document.id);
    if (result.ok) router.push(getDocumentHref(result.value));
  }

  return {
    cancel: { label: cancelLabel, icon: Ban, onPress: handleCancel },
    cancelAndCopy: {
      label: t('payments.cancelAndCopy'),
      icon: CopyX,
      onPress: handleCancelAndCopy,
    },
  };
}

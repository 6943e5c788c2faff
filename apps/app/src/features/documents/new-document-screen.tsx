import type { DocumentKind } from '@craftsman/domain/records/document';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { getDocumentSection } from '../../data/documents/document-indexes';
import { createDraft } from '../../data/documents/drafts';
import { useStore } from '../../data/store/store-context';
import { goBack } from '../../ui/navigation/go-back';
import { useCommand } from '../common/use-command';
import { getDocumentHref } from './document-href';

/** Creates a draft and replaces itself with the draft's own route, which survives a reload. */
function NewDocumentScreen({ kind }: { kind: DocumentKind }): ReactNode {
  const { projectId = null, customerId = null } = useLocalSearchParams<{
    projectId?: string;
    customerId?: string;
  }>();
  const runCommand = useCommand();
  const [id] = useState(useStore().createId);

  const openNewDraft = useEffectEvent(async () => {
    const result = await runCommand(createDraft, { kind, projectId, customerId }, id);
    if (result.ok) router.replace(getDocumentHref(result.value));
    else goBack(`/${getDocumentSection({ kind })}`);
  });
  useEffect(() => void openNewDraft(), []);
  return null;
}

export function NewQuoteScreen(): ReactNode {
  return <NewDocumentScreen kind="quote" />;
}

export function NewInvoiceScreen(): ReactNode {
  return <NewDocumentScreen kind="invoice" />;
}

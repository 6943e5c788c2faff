import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import {
  createDocumentLayout,
  isPayable,
  type SlipMode,
} from '@craftsman/paperwork/pdf/templates/document';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { issueDocument } from '../../data/documents/issue-document';
import {
  createDocumentPdf,
  loadDocumentPdfSource,
  type DocumentPdfSource,
} from '../../data/pdf/document-pdf';
import type { Store } from '../../data/store/store';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import type { OutgoingFile } from '../../platform/outgoing-file';
import { Banner } from '../../ui/banner';
import { useLocalization } from '../../ui/localization';
import { NotFoundScreen } from '../common/not-found-screen';
import { useCommand } from '../common/use-command';
import { getDocumentHref } from '../documents/document-href';
import { getDocumentName } from '../documents/document-name';
import { PdfScreen } from '../pdf/pdf-screen';
import { useSettleNumber } from '../sync/use-settle-number';
import { PaymentCodeButton } from './payment-code-button';
import { SlipOptions } from './slip-options';

function DocumentExport({ source }: { source: DocumentPdfSource }): ReactNode {
  const { document, letterhead, creditedInvoiceNumber } = source;
  const { t } = useLocalization();
  const runCommand = useCommand();
  const settleNumber = useSettleNumber();
  const [slipMode, setSlipMode] = useState<SlipMode>('withAmount');
  const isDraft = document.status === 'draft';

  async function markAsSent(store: Store): Promise<void> {
    await issueDocument(store, document.id);
    await settleNumber();
  }

  async function ensureIssued(): Promise<boolean> {
    return (await runCommand(markAsSent)).ok;
  }

  async function createFinalFile(store: Store): Promise<OutgoingFile> {
    await markAsSent(store);
    return createDocumentPdf(store, document.id, slipMode);
  }

  return (
    <PdfScreen
      title={getDocumentName(document, t)}
      subtitle={letterhead.customer ? getCustomerName(letterhead.customer) : undefined}
      backHref={getDocumentHref(document)}
      actions={isPayable(document) && <PaymentCodeButton {...source} ensureIssued={ensureIssued} />}
      template={createDocumentLayout}
      data={{ document, creditedInvoiceNumber, slipMode }}
      letterhead={letterhead}
      createFinalFile={createFinalFile}
    >
      {(isDraft || isPayable(document)) && (
        <>
          {isPayable(document) && (
            <SlipOptions {...source} value={slipMode} onChange={setSlipMode} />
          )}
          {isDraft && (
            <Banner
              message={t(
                document.kind === 'quote'
                  ? 'documentExport.quoteDraftHint'
                  : 'documentExport.draftHint',
              )}
              action={{ label: t('documentExport.markAsSent'), onPress: ensureIssued }}
            />
          )}
        </>
      )}
    </PdfScreen>
  );
}

export function ExportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useQuery(loadDocumentPdfSource, id, useToday());
  if (source === undefined) return null;
  return source === null ? <NotFoundScreen /> : <DocumentExport source={source} />;
}

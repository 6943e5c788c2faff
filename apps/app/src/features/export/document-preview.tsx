import { createDocumentLayout } from '@craftsman/paperwork/pdf/templates/document';
import { memo, type ReactNode } from 'react';
import { loadDocumentPdfSource, type DocumentPdfSource } from '../../data/pdf/document-pdf';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { PdfPreview } from '../pdf/pdf-preview';
import { usePdf } from '../pdf/use-pdf';
import { useDebouncedValue } from './use-debounced-value';

/** Longer than the time between two autosaves, so that rendering waits for a pause in typing. */
const RENDER_DELAY_MS = 800;

function LivePdf({ source }: { source: DocumentPdfSource }): ReactNode {
  const { letterhead, ...data } = useDebouncedValue(source, RENDER_DELAY_MS);
  const pdf = usePdf({
    template: createDocumentLayout,
    data: { ...data, slipMode: 'withAmount' },
    letterhead,
  });
  return <PdfPreview pdf={pdf} />;
}

/** The PDF of a stored document, which follows its changes. It fills its parent. */
export const DocumentPreview = memo(function DocumentPreview({
  documentId,
}: {
  documentId: string;
}): ReactNode {
  const source = useQuery(loadDocumentPdfSource, documentId, useToday());
  return source && <LivePdf source={source} />;
});

import { createDocumentLayout } from '@craftsman/paperwork/pdf/templates/document';
import { memo, type ReactNode } from 'react';
import { loadDocumentPdfSource, type DocumentPdfSource } from '../../data/pdf/document-pdf';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { useDebouncedValue } from '../common/use-debounced-value';
import { PdfPreview } from '../pdf/pdf-preview';
import { usePdf } from '../pdf/use-pdf';

/** Drawing a page blocks the main thread, so it waits for a longer pause in typing than a save does. */
const RENDER_DELAY_MS = 500;

interface LivePdfProps {
  source: DocumentPdfSource;
  isPaused: boolean;
}

function LivePdf({ source, isPaused }: LivePdfProps): ReactNode {
  return <SourcePdf source={useDebouncedValue(source, RENDER_DELAY_MS, isPaused)} />;
}

const SourcePdf = memo(function SourcePdf({ source }: { source: DocumentPdfSource }): ReactNode {
  const { letterhead, ...data } = source;
  const pdf = usePdf({
    template: createDocumentLayout,
    data: { ...data, slipMode: 'withAmount' },
    letterhead,
  });
  return <PdfPreview pdf={pdf} />;
});

/** The PDF of a stored document, which follows its changes. It fills its parent. */
export const DocumentPreview = memo(function DocumentPreview({
  documentId,
  isPaused,
}: {
  documentId: string;
  isPaused: boolean;
}): ReactNode {
  const source = useQuery(loadDocumentPdfSource, documentId, useToday());
  return source && <LivePdf source={source} isPaused={isPaused} />;
});

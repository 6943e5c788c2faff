import type { CjkLanguage } from '@craftsman/paperwork/pdf/cjk-languages';
import { createBrowserHtml } from '@craftsman/paperwork/pdf/engine/browser-html';
import type { PdfImage } from '@craftsman/paperwork/pdf/engine/pdf-engine';
import type { PdfLayout } from '@craftsman/paperwork/pdf/layout';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { PdfCondition } from '../viewer/viewer-types';
import { exposeBytes, readChunk, releaseBytes } from './exposed-bytes';
import { createJobQueue } from './job-queue';
import JobRunner from './job-runner.dom';
import type { HostJob, RenderResult } from './run-job.dom';

/** The default paper of expo-print is US Letter. */
const A4_SIZE_PT = { width: 595, height: 842 };
const HIDDEN_STYLE: ViewStyle = {
  position: 'absolute',
  width: 1,
  height: 1,
  opacity: 0,
  pointerEvents: 'none',
};

const jobQueue = createJobQueue<HostJob>();

async function printToBytes(html: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

export async function renderLayout(layout: PdfLayout, images: PdfImage[]): Promise<Uint8Array> {
  const exposedImages = images.map(({ fileId, bytes }) => ({ fileId, key: exposeBytes(bytes) }));
  const result = await jobQueue
    .submitJob<RenderResult>({ type: 'render', layout, images: exposedImages })
    .finally(() => exposedImages.forEach(({ key }) => releaseBytes(key)));
  return 'pdfBase64' in result
    ? fromBase64(result.pdfBase64)
    : printToBytes(createBrowserHtml(result.pagesMarkup, images));
}

/** Tells whether the viewer can open `bytes`. */
export function inspectPdf(bytes: Uint8Array): Promise<PdfCondition> {
  const key = exposeBytes(bytes);
  return jobQueue
    .submitJob<PdfCondition>({ type: 'inspect', key })
    .finally(() => releaseBytes(key));
}

/**
 * Downloads the fonts of `language` whenever the browser is online, until the returned function
 * is called. The phone app contains all fonts.
 */
export const keepFontsOffline: (language: CjkLanguage) => () => void = () => () => undefined;

/** Hermes has no JIT compiler and no Intl.Segmenter, so the engine runs in a hidden web view, from the first job on. */
export function PdfHostView(): ReactNode {
  const jobId = useSyncExternalStore(jobQueue.subscribe, jobQueue.getCurrentJobId);
  if (jobId === null) return null;
  return (
    <View aria-hidden style={HIDDEN_STYLE}>
      <JobRunner
        jobId={jobId}
        takeJob={jobQueue.takeJob}
        finishJob={jobQueue.finishJob}
        readChunk={readChunk}
        dom={{ style: { flex: 1 } }}
      />
    </View>
  );
}

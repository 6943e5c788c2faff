import { ProblemError } from '@craftsman/domain/result';
import type { CjkLanguage } from '@craftsman/paperwork/pdf/cjk-languages';
import type { PdfImage } from '@craftsman/paperwork/pdf/engine/pdf-engine';
import type { PdfLayout } from '@craftsman/paperwork/pdf/layout';
import type { PdfCondition } from '../viewer/viewer-types';
import type { WorkerRequest, WorkerResponse } from './worker-protocol';

let worker: Worker | undefined;

function callWorker<Value>(request: WorkerRequest): Promise<Value> {
  const currentWorker = (worker ??= new Worker(new URL('./engine.worker', window.location.href)));
  const { port1: responsePort, port2: replyPort } = new MessageChannel();
  const listeners = new AbortController();

  return new Promise<Value>((resolve, reject) => {
    function handleWorkerError({ message }: ErrorEvent): void {
      worker = undefined;
      currentWorker.terminate();
      reject(new Error(`The PDF worker failed: ${message}`));
    }

    currentWorker.addEventListener('error', handleWorkerError, { signal: listeners.signal });
    responsePort.onmessage = ({ data }: MessageEvent<WorkerResponse<Value>>) => {
      if ('value' in data) resolve(data.value);
      else reject('problems' in data ? new ProblemError(...data.problems) : new Error(data.error));
    };
    currentWorker.postMessage(request, [replyPort]);
  }).finally(() => {
    listeners.abort();
    responsePort.close();
  });
}

export function renderLayout(layout: PdfLayout, images: PdfImage[]): Promise<Uint8Array> {
  return callWorker({ type: 'render', layout, images });
}

export async function inspectPdf(bytes: Uint8Array): Promise<PdfCondition> {
  const viewer = await import('../viewer/viewer-entry.web');
  return viewer.inspectPdf(bytes);
}

export function keepFontsOffline(language: CjkLanguage): () => void {
  function cacheFonts(): void {
    if (navigator.onLine) callWorker({ type: 'cacheFonts', language }).catch(console.warn);
  }

  cacheFonts();
  window.addEventListener('online', cacheFonts);
  return () => window.removeEventListener('online', cacheFonts);
}

/** The worker needs no view. */
export function PdfHostView(): null {
  return null;
}

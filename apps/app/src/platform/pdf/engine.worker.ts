import { ProblemError } from '@craftsman/domain/result';
import type { CjkLanguage } from '@craftsman/paperwork/pdf/cjk-languages';
import { listCjkSlices } from '@craftsman/paperwork/pdf/engine/fonts';
import { createPdfEngine } from '@craftsman/paperwork/pdf/engine/pdf-engine';
import { findAsset } from './find-asset';
import { loadAsset } from './load-asset';
import { FONT_CACHE_NAME, type WorkerRequest, type WorkerResponse } from './worker-protocol';

const renderLayout = createPdfEngine(loadAsset);

async function cacheFonts(language: CjkLanguage): Promise<void> {
  const cache = await caches.open(FONT_CACHE_NAME);
  for (const { fileName } of listCjkSlices(language)) {
    const url = findAsset<string>(fileName);
    if (!(await cache.match(url))) await cache.add(url);
  }
}

async function handleRequest(request: WorkerRequest): Promise<WorkerResponse<unknown>> {
  try {
    if (request.type === 'cacheFonts') return { value: await cacheFonts(request.language) };
    return { value: await renderLayout(request.layout, request.images) };
  } catch (error) {
    return error instanceof ProblemError ? { problems: error.problems } : { error: String(error) };
  }
}

self.onmessage = async ({ data, ports: [replyPort] }: MessageEvent<WorkerRequest>) => {
  replyPort?.postMessage(await handleRequest(data));
};

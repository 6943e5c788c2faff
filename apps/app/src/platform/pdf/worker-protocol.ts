import type { Problem } from '@craftsman/domain/result';
import type { CjkLanguage } from '@craftsman/paperwork/pdf/cjk-languages';
import type { PdfImage } from '@craftsman/paperwork/pdf/engine/pdf-engine';
import type { PdfLayout } from '@craftsman/paperwork/pdf/layout';

/** The service worker answers from this cache, and the engine's worker fills it in advance. */
export const FONT_CACHE_NAME = 'pdf-fonts';

export type WorkerRequest =
  | { type: 'render'; layout: PdfLayout; images: PdfImage[] }
  | { type: 'cacheFonts'; language: CjkLanguage };

/** Sent to the port that came with the request. A `ProblemError` would lose its class on the way. */
export type WorkerResponse<Value> = { value: Value } | { problems: Problem[] } | { error: string };

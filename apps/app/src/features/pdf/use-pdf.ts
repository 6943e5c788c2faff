import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { Problem } from '@craftsman/domain/result';
import { applyTemplate, listImageFileIds, type PdfTemplate } from '@craftsman/paperwork/pdf/layout';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMissingFileCount } from '../../data/files/use-missing-file-count';
import { createPdf } from '../../data/pdf/create-pdf';
import { listProblems } from '../../data/store/list-problems';
import { useStore } from '../../data/store/store-context';
import type { OutgoingFile } from '../../platform/outgoing-file';

export interface PdfSource<Data> {
  template: PdfTemplate<Data>;
  /** A JSON value. The PDF is rendered again when its content changes. */
  data: Data;
  letterhead: Letterhead;
}

export interface PdfState {
  /** The last rendered file. It stays available while a newer one is being rendered. */
  file?: OutgoingFile;
  /** True if `file` shows the current source. */
  isCurrent: boolean;
  progress: number;
  problems: Problem[];
  retry: () => void;
}

/** Renders `source`. If an image has not been synced yet, it renders again when that arrives. */
export function usePdf<Data>({ template, data, letterhead }: PdfSource<Data>): PdfState {
  const store = useStore();
  const [outcome, setOutcome] = useState<{
    key: string;
    file?: OutgoingFile;
    problems?: Problem[];
  }>();
  const [progress, setProgress] = useState(0);
  const [attemptCount, setAttemptCount] = useState(0);
  const [imageFileIds, setImageFileIds] = useState<string[]>([]);
  const isWaitingForFiles = Boolean(useMissingFileCount(imageFileIds));
  const key = JSON.stringify([data, letterhead, attemptCount, isWaitingForFiles]);

  const renderPdf = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const layout = await applyTemplate(template, data, letterhead);
      if (signal.aborted) return;
      setImageFileIds(listImageFileIds(layout));
      const file = await createPdf(store, layout, setProgress);
      if (!signal.aborted) setOutcome({ key, file });
    } catch (error) {
      if (!signal.aborted) setOutcome({ key, problems: listProblems(error) });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void renderPdf(controller.signal);
    return () => controller.abort();
  }, [key]);

  return {
    file: outcome?.file,
    isCurrent: outcome?.key === key && outcome.file !== undefined,
    progress,
    problems: outcome?.problems ?? [],
    retry: () => setAttemptCount(attemptCount + 1),
  };
}

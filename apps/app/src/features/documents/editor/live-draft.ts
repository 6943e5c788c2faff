/**
 * A keystroke renders only the inputs, which subscribe to the live draft. The rest of the editor
 * receives the settled draft as props, and follows when the user pauses.
 */
import { calculateLineTotal, isPricedLine } from '@craftsman/domain/money/totals';
import type { Document } from '@craftsman/domain/records/document';
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { RecordSource } from '../../../data/store/create-autosaver';
import type { LineEditorProps } from './editor-props';

const SETTLE_DELAY_MS = 300;

/** Its value is constant: for a changed one, React would search all rows for consumers. */
export const DraftSourceContext = createContext<RecordSource<Document> | null>(null);

/** `select` must return the draft or a part of it, and no new object. */
export function useLiveDraft<Value>(select: (draft: Document) => Value): Value {
  const source = use(DraftSourceContext);
  if (!source) throw new Error('useLiveDraft requires a DocumentEditor');
  return useSyncExternalStore(source.subscribe, () => select(source.getState().record));
}

/** Replaces the settled line and total of `editor` with the live ones. */
export function useLiveLine(editor: LineEditorProps): LineEditorProps {
  const line = useLiveDraft(({ lines }) => lines.find(({ id }) => id === editor.line.id));
  if (!line || line === editor.line) return editor;
  return { ...editor, line, total: isPricedLine(line) ? calculateLineTotal(line) : editor.total };
}

function hasSameStructure(left: Document, right: Document): boolean {
  return (
    left.docDiscountPct === right.docDiscountPct &&
    left.lines.length === right.lines.length &&
    left.lines.every((line, index) => line.id === right.lines[index]?.id)
  );
}

/** Follows `draft` after a pause, or at once if the discount or the sequence of lines has changed. */
export function useSettledDraft(draft: Document): Document {
  const [settledDraft, setSettledDraft] = useState(draft);
  if (!hasSameStructure(settledDraft, draft)) setSettledDraft(draft);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => startTransition(() => setSettledDraft(draft)),
      SETTLE_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [draft]);
  return settledDraft;
}

/**
 * A keystroke renders only the inputs, which subscribe to the live draft. The rest of the editor
 * receives the settled draft as props, and follows when the user pauses.
 */
import { calculateLineTotal, isPricedLine } from '@craftsman/domain/money/totals';
import type { Document, DocumentLine } from '@craftsman/domain/records/document';
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { RecordSource } from '../../../data/store/create-autosaver';
import type { LineWithTotal } from '../line-row';

const SETTLE_DELAY_MS = 300;

/** Its value is constant: for a changed one, React would search all rows for consumers. */
export const DraftSourceContext = createContext<RecordSource<Document> | null>(null);

/** `select` must return the draft or a part of it, and no new object. */
export function useLiveDraft<Value>(select: (draft: Document) => Value): Value {
  const source = use(DraftSourceContext);
  if (!source) throw new Error('useLiveDraft requires a DocumentEditor');
  return useSyncExternalStore(source.subscribe, () => select(source.getState().record));
}

function findLiveLine({ lines }: Document, settledLine: DocumentLine): DocumentLine {
  return lines.find(({ id }) => id === settledLine.id) ?? settledLine;
}

/** Returns the live value of one field of the settled `line`. */
export function useLiveLineField<Field extends keyof DocumentLine>(
  line: DocumentLine,
  field: Field,
): DocumentLine[Field] {
  return useLiveDraft((draft) => findLiveLine(draft, line)[field]);
}

/** Returns the live total of a priced line, and the settled subtotal of a heading. */
export function useLiveLineTotal({ line, total }: LineWithTotal): string | undefined {
  const liveLine = useLiveDraft((draft) => findLiveLine(draft, line));
  return liveLine !== line && isPricedLine(liveLine) ? calculateLineTotal(liveLine) : total;
}

function hasSameControls(left: DocumentLine, right: DocumentLine | undefined): boolean {
  return left.id === right?.id && left.type === right.type && left.optional === right.optional;
}

function hasSameStructure(left: Document, right: Document): boolean {
  return (
    left.docDiscountPct === right.docDiscountPct &&
    left.lines.length === right.lines.length &&
    left.lines.every((line, index) => hasSameControls(line, right.lines[index]))
  );
}

/** Follows `draft` after a pause, or at once if the discount or the lines' sequence or controls have changed. */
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

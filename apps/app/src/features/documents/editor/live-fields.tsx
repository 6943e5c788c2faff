import type { Problem } from '@craftsman/domain/result';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useFieldErrors } from '../../common/use-field-errors';
import type { DraftFieldsProps } from './editor-props';
import { useLiveDraft } from './live-draft';
import { useRefreshedDraft } from './use-refreshed-draft';

/** What editing or saving a line changes in a draft. */
const LINE_FIELDS = ['lines', 'subtotal', 'vatTotal', 'total', 'stamps', 'updatedAt'];

interface MemoizedFieldsProps extends Omit<DraftFieldsProps, 'getFieldError'> {
  /** Must not read any of `LINE_FIELDS`. */
  Fields: (props: DraftFieldsProps) => ReactNode;
  problems: Problem[];
}

function FieldsWithErrors({ Fields, problems, ...props }: MemoizedFieldsProps): ReactNode {
  return <Fields {...props} getFieldError={useFieldErrors(problems)} />;
}

function omitLineFields({ draft, ...props }: MemoizedFieldsProps): object {
  return { ...props, draft: Object.entries(draft).filter(([name]) => !LINE_FIELDS.includes(name)) };
}

const MemoizedFields = memo(FieldsWithErrors, (previous, next) =>
  isDeepEqual(omitLineFields(previous), omitLineFields(next)),
);

/** Renders `Fields` with the live draft, but not again for a keystroke in a line. */
export function LiveFields(props: Omit<MemoizedFieldsProps, 'draft'>): ReactNode {
  const draft = useRefreshedDraft(useLiveDraft((record) => record));
  return <MemoizedFields {...props} draft={draft} />;
}

import {
  listContentProblems,
  listDateProblems,
} from '@craftsman/domain/documents/content-problems';
import type { Document } from '@craftsman/domain/records/document';
import { createProblem } from '@craftsman/domain/result';
import { useEffect, useState, type ReactNode } from 'react';
import { updateDraft } from '../../../data/documents/drafts';
import { useLocalization } from '../../../ui/localization';
import { useToast } from '../../../ui/overlays/toast';
import { useLatestCallback } from '../../../ui/use-latest-callback';
import { useAutosave } from '../../forms/use-autosave';
import { useInvalidInputs } from '../../forms/use-invalid-inputs';
import { EditorLayout } from './editor-layout';
import { hasInvalidInput } from './invalid-inputs';
import { DraftSourceContext, useSettledDraft } from './live-draft';
import { useLineActions } from './use-line-actions';
import { useRefreshedDraft } from './use-refreshed-draft';

interface DocumentEditorProps {
  storedDraft: Document;
  onTypingChange: (isTyping: boolean) => void;
}

export function DocumentEditor({ storedDraft, onTypingChange }: DocumentEditorProps): ReactNode {
  const { translateProblem } = useLocalization();
  const showToast = useToast();
  const { record, source, ...autosave } = useAutosave('documents', storedDraft, updateDraft);
  const draft = useRefreshedDraft(record);
  const settledDraft = useSettledDraft(draft);
  const invalidInputs = useInvalidInputs(draft.id);
  const lineActions = useLineActions(
    draft.lines,
    autosave.editRecord,
    invalidInputs.setInvalidText,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const shownProblems = isSubmitted ? listContentProblems(draft) : listDateProblems(draft);
  const isTyping = draft !== settledDraft;

  useEffect(() => onTypingChange(isTyping), [isTyping, onTypingChange]);

  const validateAndFlush = useLatestCallback(async (): Promise<boolean> => {
    const problems = listContentProblems(draft);
    if (hasInvalidInput(draft.lines, invalidInputs.invalidTexts))
      problems.push(createProblem('documentInputInvalid'));
    if (problems.length === 0) return autosave.flushEdits();
    setIsSubmitted(true);
    showToast({ message: problems.map(translateProblem).join('\n') });
    return false;
  });

  return (
    <DraftSourceContext value={source}>
      <EditorLayout
        {...autosave}
        settledDraft={settledDraft}
        invalidInputs={invalidInputs}
        lineActions={lineActions}
        problems={shownProblems}
        validateAndFlush={validateAndFlush}
      />
    </DraftSourceContext>
  );
}

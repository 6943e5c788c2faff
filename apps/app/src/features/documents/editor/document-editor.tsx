import {
  listContentProblems,
  listDateProblems,
} from '@craftsman/domain/documents/content-problems';
import { refreshDraft } from '@craftsman/domain/documents/draft-fields';
import { calculateTotals } from '@craftsman/domain/money/totals';
import type { Document } from '@craftsman/domain/records/document';
import { createProblem } from '@craftsman/domain/result';
import { useState, type ReactNode } from 'react';
import { useCompany } from '../../../data/company/use-company';
import { loadDeductions } from '../../../data/documents/billing';
import { updateDraft } from '../../../data/documents/drafts';
import { useQuery } from '../../../data/store/use-query';
import { useToday } from '../../../data/store/use-today';
import { useLocalization } from '../../../ui/localization';
import { useToast } from '../../../ui/overlays/toast';
import { useFieldErrors } from '../../common/use-field-errors';
import { SaveProblemsBanner } from '../../forms/save-problems-banner';
import { useAutosave } from '../../forms/use-autosave';
import { useInvalidInputs } from '../../forms/use-invalid-inputs';
import { UnbilledReportsBanner } from '../../payments/unbilled-reports-banner';
import { DocumentFrame } from '../document-frame';
import { SourceDocumentRow } from '../source-document-row';
import { getInvalidLineTexts, hasInvalidInput } from './invalid-inputs';
import { LinesEditor } from './lines-editor';
import { MemoizedFields } from './memoized-fields';
import { PartyFields } from './party-fields';
import { TermsFields } from './terms-fields';
import { TotalsCard } from './totals-card';
import { useLineActions } from './use-line-actions';

/** Shows the draft as of today without writing it, so that opening it causes no sync conflict. */
function useRefreshedDraft(draft: Document): Document {
  const { kind, invoiceType, sourceQuoteId } = draft;
  const deductions =
    useQuery(loadDeductions, { kind, invoiceType, sourceQuoteId }) ?? draft.deductions;
  return refreshDraft(draft, { company: useCompany(), deductions, today: useToday() });
}

export function DocumentEditor({ storedDraft }: { storedDraft: Document }): ReactNode {
  const { translateProblem } = useLocalization();
  const showToast = useToast();
  const { record, editRecord, flushEdits, saveProblems } = useAutosave(
    'documents',
    storedDraft,
    updateDraft,
  );
  const draft = useRefreshedDraft(record);
  const invalidInputs = useInvalidInputs(draft.id);
  const lineActions = useLineActions(draft.lines, editRecord, invalidInputs.setInvalidText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const shownProblems = isSubmitted ? listContentProblems(draft) : listDateProblems(draft);
  const getFieldError = useFieldErrors(shownProblems);
  const fieldProps = { draft, editDraft: editRecord, problems: shownProblems };
  const totals = calculateTotals(draft);
  const rows = draft.lines.map((line, index) => ({
    line,
    total: totals.lineTotals[index],
    invalidTexts: getInvalidLineTexts(invalidInputs.invalidTexts, line.id),
    options: { chargesVat: draft.chargesVat, allowsOptional: draft.kind === 'quote' },
    actions: lineActions,
  }));

  async function validateAndFlush(): Promise<boolean> {
    const problems = listContentProblems(draft);
    if (hasInvalidInput(draft.lines, invalidInputs.invalidTexts))
      problems.push(createProblem('documentInputInvalid'));
    if (problems.length === 0) return flushEdits();
    setIsSubmitted(true);
    showToast({ message: problems.map(translateProblem).join('\n') });
    return false;
  }

  return (
    <DocumentFrame
      document={{ ...draft, total: totals.total }}
      editor={{ flushEdits, validateAndFlush }}
      toolbar={<SaveProblemsBanner saveProblems={saveProblems} flushEdits={flushEdits} />}
    >
      <SourceDocumentRow content={draft} />
      <UnbilledReportsBanner draft={draft} />
      <MemoizedFields Fields={PartyFields} {...fieldProps} />
      <LinesEditor rows={rows} actions={lineActions} error={getFieldError('lines')} />
      <TotalsCard draft={draft} totals={totals} editDraft={editRecord} {...invalidInputs} />
      <MemoizedFields Fields={TermsFields} {...fieldProps} />
    </DocumentFrame>
  );
}

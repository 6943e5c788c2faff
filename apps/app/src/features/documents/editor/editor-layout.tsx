import { calculateTotals } from '@craftsman/domain/money/totals';
import type { Document } from '@craftsman/domain/records/document';
import type { Problem } from '@craftsman/domain/result';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useFieldErrors } from '../../common/use-field-errors';
import { SaveProblemsBanner } from '../../forms/save-problems-banner';
import type { Autosave } from '../../forms/use-autosave';
import type { InvalidInputs } from '../../forms/use-invalid-inputs';
import { UnbilledReportsBanner } from '../../payments/unbilled-reports-banner';
import { DocumentFrame } from '../document-frame';
import { SourceDocumentRow } from '../source-document-row';
import { getInvalidLineTexts } from './invalid-inputs';
import { LinesEditor } from './lines-editor';
import { LiveFields } from './live-fields';
import { PartyFields } from './party-fields';
import { TermsFields } from './terms-fields';
import { TotalsCard } from './totals-card';
import type { LineActions } from './use-line-actions';

interface EditorLayoutProps extends Omit<Autosave<Document>, 'record' | 'source'> {
  settledDraft: Document;
  invalidInputs: InvalidInputs;
  lineActions: LineActions;
  problems: Problem[];
  validateAndFlush: () => Promise<boolean>;
}

export const EditorLayout = memo(function EditorLayout({
  settledDraft: draft,
  invalidInputs,
  lineActions,
  problems,
  validateAndFlush,
  editRecord,
  flushEdits,
  saveProblems,
}: EditorLayoutProps): ReactNode {
  const getFieldError = useFieldErrors(problems);
  const totals = calculateTotals(draft);
  const rows = draft.lines.map((line, index) => ({
    line,
    total: totals.lineTotals[index],
    invalidTexts: getInvalidLineTexts(invalidInputs.invalidTexts, line.id),
    options: { chargesVat: draft.chargesVat, allowsOptional: draft.kind === 'quote' },
    actions: lineActions,
  }));

  return (
    <DocumentFrame
      document={{ ...draft, total: totals.total }}
      editor={{ flushEdits, validateAndFlush }}
      toolbar={<SaveProblemsBanner saveProblems={saveProblems} flushEdits={flushEdits} />}
    >
      <SourceDocumentRow content={draft} />
      <UnbilledReportsBanner draft={draft} />
      <LiveFields Fields={PartyFields} editDraft={editRecord} problems={problems} />
      <LinesEditor rows={rows} actions={lineActions} error={getFieldError('lines')} />
      <TotalsCard draft={draft} totals={totals} editDraft={editRecord} {...invalidInputs} />
      <LiveFields Fields={TermsFields} editDraft={editRecord} problems={problems} />
    </DocumentFrame>
  );
}, isDeepEqual);

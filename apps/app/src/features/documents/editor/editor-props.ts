import type { Document } from '@craftsman/domain/records/document';
import type { Autosave } from '../../forms/use-autosave';
import type { LineWithTotal } from '../line-row';
import type { InvalidLineTexts } from './invalid-inputs';
import type { LineActions } from './use-line-actions';

export interface DraftFieldsProps {
  draft: Document;
  editDraft: Autosave<Document>['editRecord'];
  getFieldError: (field: string) => string | undefined;
}

/** `line` and `total` are settled. Rows are memoised by deep equality of these props. */
export interface LineEditorProps extends LineWithTotal {
  invalidTexts: InvalidLineTexts;
  options: { chargesVat: boolean; allowsOptional: boolean };
  actions: LineActions;
}

export interface LinesEditorProps {
  rows: LineEditorProps[];
  actions: LineActions;
  error: string | undefined;
}

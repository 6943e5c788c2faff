import { createLine } from '@craftsman/domain/documents/create-line';
import { getLineTypeChanges, isBlankLine, moveLine } from '@craftsman/domain/documents/lines';
import { insertAfterId, removeById, updateById } from '@craftsman/domain/lists/edit-by-id';
import type { Document, DocumentLine } from '@craftsman/domain/records/document';
import { MAX_LINE_COUNT } from '@craftsman/domain/records/field-types';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useCompany } from '../../../data/company/use-company';
import { useStore } from '../../../data/store/store-context';
import { useLocalization } from '../../../ui/localization';
import { useToast } from '../../../ui/overlays/toast';
import type { Autosave } from '../../forms/use-autosave';
import type { InvalidInputs } from '../../forms/use-invalid-inputs';

export interface LineActions extends Pick<InvalidInputs, 'setInvalidText'> {
  /** Appends unless `previousLineId` is given. Returns the last new id, or nothing at the limit. */
  addLines: (contents: Partial<DocumentLine>[], previousLineId?: string) => string | undefined;
  duplicateLine: (lineId: string) => void;
  changeLine: (lineId: string, changes: Partial<DocumentLine>) => void;
  changeLineType: (lineId: string, type: DocumentLine['type']) => void;
  shiftLine: (lineId: string, offset: number) => void;
  /** Offers undo unless the line is blank. */
  deleteLine: (lineId: string) => void;
  /** Reads the live line, which may be newer than the one that was rendered. */
  isLineBlank: (lineId: string) => boolean;
}

/** The result keeps its identity while `lines` changes. */
export function useLineActions(
  lines: DocumentLine[],
  editDraft: Autosave<Document>['editRecord'],
  setInvalidText: InvalidInputs['setInvalidText'],
): LineActions {
  const { t } = useLocalization();
  const { createId } = useStore();
  const { defaultVat } = useCompany();
  const showToast = useToast();
  const linesRef = useRef(lines);
  useLayoutEffect(() => {
    linesRef.current = lines;
  });

  return useMemo<LineActions>(() => {
    function editLines(edit: (currentLines: DocumentLine[]) => DocumentLine[]): void {
      editDraft((draft) => ({ lines: edit(draft.lines) }));
    }

    function findLineIndex(lineId: string): number {
      return linesRef.current.findIndex((line) => line.id === lineId);
    }

    function addLines(
      contents: Partial<DocumentLine>[],
      previousLineId?: string,
    ): string | undefined {
      if (linesRef.current.length + contents.length > MAX_LINE_COUNT) {
        showToast({
          message: t('documents.lines.limit', { max: MAX_LINE_COUNT }),
          isError: true,
        });
        return undefined;
      }
      const newLines = contents.map((content) => createLine(createId(), defaultVat, content));
      editLines((current) => insertAfterId(current, newLines, previousLineId));
      return newLines.at(-1)?.id;
    }

    return {
      setInvalidText,
      addLines,
      duplicateLine(lineId) {
        addLines(
          linesRef.current.filter((line) => line.id === lineId),
          lineId,
        );
      },
      changeLine(lineId, changes) {
        editLines((current) => updateById(current, lineId, changes));
      },
      changeLineType(lineId, type) {
        setInvalidText(lineId, undefined);
        editLines((current) =>
          current.map((line) =>
            line.id === lineId ? { ...line, ...getLineTypeChanges(line, type) } : line,
          ),
        );
      },
      shiftLine(lineId, offset) {
        const targetIndex = findLineIndex(lineId) + offset;
        editLines((current) => moveLine(current, lineId, targetIndex));
      },
      isLineBlank: (lineId) =>
        linesRef.current.some((line) => line.id === lineId && isBlankLine(line)),
      deleteLine(lineId) {
        const index = findLineIndex(lineId);
        const line = linesRef.current[index];
        if (!line) return;
        const restoreLine = (): void =>
          editLines((current) => moveLine([...current, line], line.id, index));
        setInvalidText(line.id, undefined);
        editLines((current) => removeById(current, line.id));
        if (isBlankLine(line)) return;
        showToast({
          message: t('documents.lines.deleted'),
          action: { label: t('common.undo'), onPress: restoreLine },
        });
      },
    };
  }, [createId, defaultVat, editDraft, setInvalidText, showToast, t]);
}

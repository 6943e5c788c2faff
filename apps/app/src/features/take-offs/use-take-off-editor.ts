import { MAX_LINE_COUNT } from '@craftsman/domain/records/field-types';
import type { TakeOff, TakeOffContent, TakeOffLine } from '@craftsman/domain/records/take-off';
import { addLine, undoRemoval, updateLine } from '@craftsman/domain/take-offs/edit-take-off';
import { FACTORS_BY_TYPE, type Factor } from '@craftsman/domain/take-offs/take-off-line';
import { useEffect, useMemo, useRef } from 'react';
import { useStore } from '../../data/store/store-context';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import type { Autosave } from '../forms/use-autosave';
import { useInvalidInputs, type InvalidInputs } from '../forms/use-invalid-inputs';

type ContentEdit<Args extends unknown[]> = (
  content: TakeOffContent,
  ...args: Args
) => TakeOffContent;

/** Keeps its identity while valid values are typed, so that memoised rows do not render again. */
export interface TakeOffEditor extends InvalidInputs {
  createId: () => string;
  applyEdit: <Args extends unknown[]>(edit: ContentEdit<Args>, ...args: Args) => void;
  updateLine: (lineId: string, changes: Partial<TakeOffLine>) => void;
  /** Adds `line` and makes it the active line. */
  addLine: (line: TakeOffLine, previousLineId?: string) => void;
  removeWithUndo: (remove: ContentEdit<[id: string]>, id: string, displayName: string) => void;
}

export function getInputKey(line: TakeOffLine, factor: Factor): string {
  return `${line.id}/${factor}`;
}

export function hasInvalidInput(line: TakeOffLine, { invalidTexts }: InvalidInputs): boolean {
  return FACTORS_BY_TYPE[line.type].some((factor) => getInputKey(line, factor) in invalidTexts);
}

export function useTakeOffEditor(
  { record, editRecord }: Autosave<TakeOff>,
  setActiveId: (id: string) => void,
): TakeOffEditor {
  const { t } = useLocalization();
  const { createId } = useStore();
  const showToast = useToast();
  const { invalidTexts, setInvalidText } = useInvalidInputs(record.id);
  const latestRecord = useRef(record);
  useEffect(() => {
    latestRecord.current = record;
  }, [record]);

  return useMemo(() => {
    const applyEdit: TakeOffEditor['applyEdit'] = (edit, ...args) => {
      // Each room becomes a line of the quote, which has the same limit.
      const { rooms, lines } = edit(latestRecord.current, ...args);
      if (rooms.length + lines.length > MAX_LINE_COUNT) {
        showToast({ message: t('takeOffs.full', { max: MAX_LINE_COUNT }), isError: true });
      } else {
        editRecord((current) => edit(current, ...args));
      }
    };

    return {
      invalidTexts,
      setInvalidText,
      createId,
      applyEdit,
      updateLine: (lineId, changes) => applyEdit(updateLine, lineId, changes),
      addLine(line, previousLineId) {
        applyEdit(addLine, line, previousLineId);
        setActiveId(line.id);
      },
      removeWithUndo(remove, id, displayName) {
        const before = latestRecord.current;
        applyEdit(remove, id);
        showToast({
          message: t('common.deleted', { name: displayName }),
          action: {
            label: t('common.undo'),
            onPress: () => applyEdit(undoRemoval, before, remove(before, id)),
          },
        });
      },
    };
  }, [invalidTexts, setInvalidText, createId, editRecord, setActiveId, showToast, t]);
}

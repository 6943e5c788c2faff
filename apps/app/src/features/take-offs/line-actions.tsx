import type { TakeOffRoom } from '@craftsman/domain/records/take-off';
import {
  duplicatePosition,
  moveLine,
  moveLineToRoom,
  removeLine,
} from '@craftsman/domain/take-offs/edit-take-off';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import { createContext, use, type ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { ActionMenu } from '../../ui/overlays/action-menu';
import { PickerSheet } from '../../ui/overlays/picker-sheet';
import { usePicker, type PickerCallbacks } from '../forms/record-picker';
import type { LineProps } from './line-fields';

/** A context rather than a prop, so that typing a room's name does not render every row. */
export const RoomsContext = createContext<TakeOffRoom[]>([]);

function RoomPicker(props: PickerCallbacks<TakeOffRoom> & { selectedId: string }): ReactNode {
  const { t } = useLocalization();
  return (
    <PickerSheet
      {...props}
      title={t('takeOffs.moveToRoom')}
      items={use(RoomsContext)}
      describeItem={(room) => ({ title: room.name || t('takeOffs.room') })}
    />
  );
}

export function PositionMenu({ line, editor }: LineProps): ReactNode {
  const { t } = useLocalization();
  const { applyEdit, createId, removeWithUndo } = editor;
  const { picker, openPicker } = usePicker<TakeOffRoom>((room) =>
    applyEdit(moveLineToRoom, line.id, room.id),
  );
  const name = line.label || t(`takeOffs.types.${line.type}`);
  return (
    <>
      <ActionMenu
        title={t('takeOffs.actionsFor', { name })}
        actions={[
          {
            label: t('documents.duplicate'),
            icon: Copy,
            onPress: () => applyEdit(duplicatePosition, line.id, createId()),
          },
          {
            label: t('documents.lines.moveUp'),
            icon: ArrowUp,
            onPress: () => applyEdit(moveLine, line.id, -1),
          },
          {
            label: t('documents.lines.moveDown'),
            icon: ArrowDown,
            onPress: () => applyEdit(moveLine, line.id, 1),
          },
          { label: t('takeOffs.moveToRoom'), icon: DoorOpen, onPress: openPicker },
          {
            label: t('common.delete'),
            icon: Trash,
            destructive: true,
            onPress: () => removeWithUndo(removeLine, line.id, name),
          },
        ]}
      />
      {picker && <RoomPicker {...picker} selectedId={line.roomId} />}
    </>
  );
}

export function RemoveDeductionButton({ line, editor }: LineProps): ReactNode {
  const { t } = useLocalization();
  const name = line.label || t('takeOffs.types.deduction');
  return (
    <IconButton
      icon={Trash}
      label={t('common.removeItem', { name })}
      onPress={() => editor.removeWithUndo(removeLine, line.id, name)}
    />
  );
}

import { MAX_SHORT_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import type { TakeOff } from '@craftsman/domain/records/take-off';
import {
  calculateTakeOff,
  containsLine,
  type CatalogItemsById,
} from '@craftsman/domain/take-offs/calculate-take-off';
import { addRoom } from '@craftsman/domain/take-offs/edit-take-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../data/store/use-query';
import { useRecord } from '../../data/store/use-record';
import {
  listCatalogItemIds,
  loadCatalogItems,
  updateTakeOff,
} from '../../data/take-offs/take-offs';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/fields/date-field';
import { TextField } from '../../ui/fields/text-field';
import { useRowFieldStyle } from '../../ui/fields/use-row-field-style';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { goBack } from '../../ui/navigation/go-back';
import { RecordActions } from '../common/record-actions';
import { RouteRecord } from '../common/route-record';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { useAutosave } from '../forms/use-autosave';
import { RoomsContext } from './line-actions';
import { PositionSheet } from './position-sheet';
import { RoomList } from './room-list';
import { TakeOffFooter } from './take-off-footer';
import { hasInvalidInput, useTakeOffEditor } from './use-take-off-editor';

/** Keeps the previous items while a changed set loads, so that the prices do not flicker. */
function useCatalogItems({ lines }: TakeOff): CatalogItemsById | undefined {
  const items = useQuery(loadCatalogItems, listCatalogItemIds(lines));
  const [latestItems, setLatestItems] = useState(items);
  if (items && items !== latestItems) setLatestItems(items);
  return latestItems;
}

function TakeOffForm({ storedTakeOff }: { storedTakeOff: TakeOff }): ReactNode {
  const { t } = useLocalization();
  const dateFieldStyle = useRowFieldStyle(160);
  const { hasSplitView: showsTable } = useTheme();
  const autosave = useAutosave('takeOffs', storedTakeOff, updateTakeOff);
  const { record: takeOff, editRecord } = autosave;
  const project = useRecord('projects', takeOff.projectId);
  const deleteWithUndo = useDeleteWithUndo('takeOffs');
  /** The room or the line that was last added or opened. */
  const [activeId, setActiveId] = useState<string>();
  const editor = useTakeOffEditor(autosave, setActiveId);
  const items = useCatalogItems(takeOff);
  if (!items) return null;

  const calculation = calculateTakeOff(takeOff, items);
  const activePosition = calculation.rooms
    .flatMap((room) => room.positions)
    .find((position) => containsLine(position, activeId));
  const activeRoom = takeOff.rooms.find((room) => room.id === activePosition?.line.roomId);
  const backHref = `/projects/${takeOff.projectId}?tab=takeOffs`;

  function handleAddRoom(): void {
    const roomId = editor.createId();
    editor.applyEdit(addRoom, roomId);
    setActiveId(roomId);
  }

  async function handleDelete(): Promise<void> {
    if (await deleteWithUndo(takeOff.id, takeOff.title || t('create.takeOff'))) goBack(backHref);
  }

  return (
    <Screen
      title={t('create.takeOff')}
      subtitle={project?.title}
      backHref={backHref}
      width={showsTable ? 'full' : 'form'}
      actions={<RecordActions onDelete={handleDelete} />}
      footer={
        <TakeOffFooter
          autosave={autosave}
          calculation={calculation}
          hasInvalidInputs={takeOff.lines.some((line) => hasInvalidInput(line, editor))}
        />
      }
    >
      <Row wrap align="flex-start" style={styles.headFields}>
        <TextField
          label={t('fields.title')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          value={takeOff.title}
          onChange={(title) => editRecord({ title })}
          style={styles.titleField}
        />
        <DateField
          label={t('fields.date')}
          value={takeOff.date}
          onChange={(date) => date && editRecord({ date })}
          style={dateFieldStyle}
        />
      </Row>
      <RoomsContext value={takeOff.rooms}>
        <RoomList
          rooms={calculation.rooms}
          editor={editor}
          activeId={activeId}
          onOpenLine={setActiveId}
        />
      </RoomsContext>
      <Button
        icon={Plus}
        label={t('takeOffs.addRoom')}
        onPress={handleAddRoom}
        style={showsTable && styles.addRoomButton}
      />
      {activePosition && !showsTable && (
        <PositionSheet
          position={activePosition}
          editor={editor}
          roomName={activeRoom?.name ?? ''}
          onClose={() => setActiveId(undefined)}
        />
      )}
    </Screen>
  );
}

export function TakeOffScreen(): ReactNode {
  return (
    <RouteRecord collection="takeOffs">
      {(takeOff) => <TakeOffForm storedTakeOff={takeOff} />}
    </RouteRecord>
  );
}

const styles = StyleSheet.create({
  headFields: { maxWidth: 640 },
  titleField: { flexGrow: 4, flexBasis: 150 },
  addRoomButton: { alignSelf: 'flex-start' },
});

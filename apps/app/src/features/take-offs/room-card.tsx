import { MAX_SHORT_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import type { CalculatedRoom } from '@craftsman/domain/take-offs/calculate-take-off';
import { duplicateRoom, removeRoom, renameRoom } from '@craftsman/domain/take-offs/edit-take-off';
import { createSiblingLine, createTakeOffLine } from '@craftsman/domain/take-offs/take-off-line';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompany } from '../../data/company/use-company';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { TextField } from '../../ui/fields/text-field';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { ActionMenu } from '../../ui/overlays/action-menu';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { TakeOffEditor } from './use-take-off-editor';

interface RoomCardProps {
  room: CalculatedRoom;
  editor: TakeOffEditor;
  /** Focuses the name when the card appears. */
  isNew: boolean;
  children: ReactNode;
}

export function RoomCard({ room, editor, isNew, children }: RoomCardProps): ReactNode {
  const { t, formats } = useLocalization();
  const { currency } = useCompany();
  const { applyEdit, createId, removeWithUndo } = editor;
  const name = room.name || t('takeOffs.room');

  function addLine(): void {
    const lastLine = room.positions.at(-1)?.line;
    editor.addLine(
      lastLine ? createSiblingLine(createId(), lastLine) : createTakeOffLine(createId(), room.id),
    );
  }

  return (
    <ListCard>
      <Row align="flex-end" justify="space-between" style={styles.header}>
        <TextField
          label={t('takeOffs.room')}
          autoFocus={isNew}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          value={room.name}
          onChange={(text) => applyEdit(renameRoom, room.id, text)}
          style={styles.nameField}
        />
        <ActionMenu
          title={t('takeOffs.actionsFor', { name })}
          actions={[
            {
              label: t('documents.duplicate'),
              icon: Copy,
              onPress: () => applyEdit(duplicateRoom, room.id, createId()),
            },
            {
              label: t('common.delete'),
              icon: Trash,
              destructive: true,
              onPress: () => removeWithUndo(removeRoom, room.id, name),
            },
          ]}
        />
      </Row>
      <View>
        {children}
        <Row wrap justify="space-between" style={styles.footer}>
          <Button variant="plain" icon={Plus} label={t('takeOffs.addLine')} onPress={addLine} />
          <Text bold numeric>
            {formats.formatMoney(room.total, currency)}
          </Text>
        </Row>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.md, paddingStart: SPACING.lg, paddingEnd: SPACING.sm },
  nameField: { flex: 1, maxWidth: 360 },
  footer: { padding: SPACING.xs, paddingEnd: SPACING.lg },
});

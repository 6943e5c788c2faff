import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createPickedFile } from '../platform/pick-files.web';
import { Card } from './card';
import type { DropZoneProps } from './drop-zone-props';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { Row } from './layout';
import { useLocalization } from './localization';
import { Overlay } from './overlays/overlay';
import { Text } from './text';
import { createStyles, RADIUS, SPACING, useTheme } from './theme';

const DRAG_EVENT_TYPES = ['dragenter', 'dragover', 'dragleave', 'drop'] as const;

/** While it is mounted, files can be dropped anywhere in the window. Mount one per screen. */
export function DropZone({ onDrop, hintHidden }: DropZoneProps): ReactNode {
  const { t } = useLocalization();
  const { hasSplitView } = useTheme();
  const styles = useStyles();
  // `dragenter` on the next element fires before `dragleave` on the previous one.
  const [enteredCount, setEnteredCount] = useState(0);

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'dragenter') setEnteredCount((count) => count + 1);
    if (event.type === 'dragleave') setEnteredCount((count) => Math.max(0, count - 1));
    if (event.type === 'drop') {
      setEnteredCount(0);
      onDrop(Array.from(event.dataTransfer.files, createPickedFile));
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    for (const type of DRAG_EVENT_TYPES) {
      window.addEventListener(type, (event) => handleDragEvent(event), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  }, []);

  return (
    <>
      {hasSplitView && !hintHidden && (
        <Row justify="center" style={styles.hint}>
          <Icon glyph={Upload} />
          <Text color="secondaryText">{t('picker.dropFiles')}</Text>
        </Row>
      )}
      {enteredCount > 0 && (
        <Overlay label={t('picker.dropFiles')} onClose={() => setEnteredCount(0)}>
          <View style={styles.scrim}>
            <Card>
              <EmptyState icon={Upload} title={t('picker.dropFiles')} />
            </Card>
          </View>
        </Overlay>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hint: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.card,
  },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));

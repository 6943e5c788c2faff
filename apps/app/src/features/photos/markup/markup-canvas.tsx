import { applyStroke } from '@craftsman/domain/photos/apply-stroke';
import { fitSize, type Point, type Size } from '@craftsman/domain/photos/geometry';
import type { MarkupShape } from '@craftsman/domain/photos/markup';
import type { Photo } from '@craftsman/domain/records/photo';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../ui/localization';
import { StrokeSurface } from '../../../ui/stroke-surface';
import { SPACING } from '../../../ui/theme';
import { MarkedUpImage } from '../marked-up-image';
import type { ToolSettings } from './markup-toolbar';

interface MarkupCanvasProps {
  photo: Photo;
  shapes: MarkupShape[];
  settings: ToolSettings;
  onChange: (shapes: MarkupShape[]) => void;
}

/** Shows the photo as large as its parent allows, and applies each stroke to the markup. */
export function MarkupCanvas({ photo, shapes, settings, onChange }: MarkupCanvasProps): ReactNode {
  const { t } = useLocalization();
  const [bounds, setBounds] = useState<Size>();
  const [previewShapes, setPreviewShapes] = useState<MarkupShape[]>();

  function applyPixels(pixels: Point[], { width, height }: Size): MarkupShape[] {
    const points = pixels.map(({ x, y }) => ({ x: x / width, y: y / height }));
    return applyStroke(shapes, { ...settings, points }, photo);
  }

  function finishStroke(pixels: Point[], surfaceSize: Size): void {
    const nextShapes = applyPixels(pixels, surfaceSize);
    setPreviewShapes(undefined);
    if (nextShapes !== shapes) onChange(nextShapes);
  }

  return (
    <View style={styles.container} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      {bounds && (
        <StrokeSurface
          label={t('create.photo')}
          onStrokeChange={(pixels, surfaceSize) =>
            setPreviewShapes(applyPixels(pixels, surfaceSize))
          }
          onStrokeEnd={finishStroke}
          style={fitSize(photo, bounds)}
        >
          <MarkedUpImage
            fileId={photo.fileId}
            size={photo}
            shapes={previewShapes ?? shapes}
            fit="contain"
          />
        </StrokeSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.md },
});

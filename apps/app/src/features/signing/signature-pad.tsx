import type { Point } from '@craftsman/domain/photos/geometry';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../ui/button';
import { useControlStyles } from '../../ui/fields/field';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { StrokeSurface } from '../../ui/stroke-surface';
import { Text } from '../../ui/text';
import { createStyles, FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme';

interface SignaturePadProps {
  strokes: Point[][];
  onChange: Dispatch<SetStateAction<Point[][]>>;
  onDrawingChange: (isDrawing: boolean) => void;
  error?: string;
}

/** The first point is repeated, so that a tap is drawn as a dot. */
function formatPathData(stroke: Point[]): string {
  return stroke.map(({ x, y }, index) => (index === 0 ? `M${x} ${y}` : '') + `L${x} ${y}`).join('');
}

export function SignaturePad({
  strokes,
  onChange,
  onDrawingChange,
  error,
}: SignaturePadProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const [activeStroke, setActiveStroke] = useState<Point[]>([]);

  function extendStroke(stroke: Point[]): void {
    onDrawingChange(true);
    setActiveStroke(stroke);
  }

  function addStroke(stroke: Point[]): void {
    onDrawingChange(false);
    setActiveStroke([]);
    onChange((previousStrokes) => [...previousStrokes, stroke]);
  }

  return (
    <Column style={styles.container}>
      <Row justify="space-between">
        <Text
          bold
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'danger' : 'secondaryText'}
        >
          {error ?? t('signing.signature')}
        </Text>
        <Button
          variant="plain"
          icon={Eraser}
          label={t('common.clear')}
          disabled={strokes.length === 0}
          onPress={() => onChange([])}
        />
      </Row>
      <StrokeSurface
        label={t('signing.signature')}
        onStrokeChange={extendStroke}
        onStrokeEnd={addStroke}
        style={[styles.surface, error !== undefined && controlStyles.invalid]}
      >
        <View style={styles.baseline} />
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={[...strokes, activeStroke].map(formatPathData).join('')}
            fill="none"
            stroke={FIXED_COLORS.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </StrokeSurface>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 1, maxHeight: 400 },
  surface: {
    flexGrow: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.inputBorder,
    backgroundColor: FIXED_COLORS.paper,
  },
  baseline: {
    position: 'absolute',
    start: SPACING.xl,
    end: SPACING.xl,
    bottom: '25%',
    height: 1,
    backgroundColor: colors.inputBorder,
  },
}));

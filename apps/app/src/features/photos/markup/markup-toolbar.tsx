import type { MarkupTool, Stroke } from '@craftsman/domain/photos/apply-stroke';
import { MARKUP_COLORS } from '@craftsman/domain/photos/markup';
import Circle from 'lucide-react-native/icons/circle';
import Eraser from 'lucide-react-native/icons/eraser';
import Move from 'lucide-react-native/icons/move';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { createStyles, RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

const TOOLS: { tool: MarkupTool; icon: IconGlyph }[] = [
  { tool: 'arrow', icon: MoveUpRight },
  { tool: 'circle', icon: Circle },
  { tool: 'freehand', icon: PenLine },
  { tool: 'move', icon: Move },
  { tool: 'erase', icon: Eraser },
];
const COLOR_NAMES = Object.keys(MARKUP_COLORS) as (keyof typeof MARKUP_COLORS)[];

export type ToolSettings = Pick<Stroke, 'tool' | 'color'>;

interface OptionProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Option({ label, selected, ...props }: OptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="radio"
      aria-label={label}
      aria-checked={selected}
      style={[styles.option, selected && styles.selected]}
    />
  );
}

interface MarkupToolbarProps {
  value: ToolSettings;
  onChange: (settings: ToolSettings) => void;
}

export function MarkupToolbar({ value, onChange }: MarkupToolbarProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row wrap gap="xs" justify="space-evenly">
      <View role="radiogroup" aria-label={t('photos.color')} style={styles.group}>
        {COLOR_NAMES.map((name) => {
          const color = MARKUP_COLORS[name];
          return (
            <Option
              key={name}
              label={t(`photos.colors.${name}`)}
              selected={color === value.color}
              onPress={() => onChange({ ...value, color })}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </Option>
          );
        })}
      </View>
      <View role="radiogroup" aria-label={t('photos.tool')} style={styles.group}>
        {TOOLS.map(({ tool, icon }) => (
          <Option
            key={tool}
            label={t(`photos.tools.${tool}`)}
            selected={tool === value.tool}
            onPress={() => onChange({ ...value, tool })}
          >
            <Icon
              glyph={icon}
              size={24}
              color={tool === value.tool ? colors.primary : colors.text}
            />
          </Option>
        ))}
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexGrow: 1, maxWidth: 400 },
  option: {
    flexGrow: 1,
    minWidth: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
  swatch: {
    width: 26,
    height: 26,
    borderWidth: 1,
    borderRadius: RADIUS.round,
    borderColor: colors.inputBorder,
  },
}));

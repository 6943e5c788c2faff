import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from '../icon';
import { Text } from '../text';
import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { Touchable } from '../touchable';

interface TabsProps<Value> {
  tabs: { value: Value; label: string; icon: IconGlyph }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** On a phone the tabs wrap into rows of three, so that each is visible and one tap away. */
export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>): ReactNode {
  const styles = useStyles();
  const { colors, hasSidebar } = useTheme();
  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            {hasSidebar && <Icon glyph={tab.icon} color={colors[color]} />}
            <Text variant={hasSidebar ? 'body' : 'caption'} color={color} align="center" bold>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, controlHeight, hasSidebar }) => ({
  tabList: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flexDirection: 'row',
    flexGrow: 1,
    minWidth: hasSidebar ? undefined : '33%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: controlHeight,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.selected },
}));

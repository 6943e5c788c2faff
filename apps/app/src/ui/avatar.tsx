import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStyles, RADIUS } from './theme';

function getInitials(name: string): string {
  return name
    .split(/[\s&+]+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text variant="caption" tone="info" bold allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tones, controlHeight }) => ({
  avatar: {
    width: controlHeight - 6,
    height: controlHeight - 6,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.info.background,
  },
}));

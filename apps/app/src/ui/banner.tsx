import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from './button';
import { Icon, type IconGlyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useTheme, type Tone } from './theme';

const DEFAULT_ICONS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconGlyph;
  action?: Action;
}

export function Banner({
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps): ReactNode {
  const { text, background } = useTheme().tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      wrap
      justify="flex-end"
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Row gap="md" style={styles.message}>
        <Icon glyph={icon} color={text} />
        <Text tone={tone}>{message}</Text>
      </Row>
      {action && <Button {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.card },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});

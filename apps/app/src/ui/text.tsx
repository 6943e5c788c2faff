import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createStyles, useTheme, type ColorName, type Theme, type Tone } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['fontSizes'];
  color?: ColorName;
  /** Overrides `color` with a status colour. */
  tone?: Tone;
  align?: keyof Theme['textAlign'];
  bold?: boolean;
  /** Uses tabular figures and does not shrink, so that amounts line up and never wrap. */
  numeric?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  align = 'start',
  bold,
  numeric,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const appearance = {
    color: tone ? theme.tones[tone].text : theme.colors[color],
    textAlign: theme.textAlign[align],
  };
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        numeric ? styles.numeric : styles.wrapping,
        bold && styles.bold,
        appearance,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ fontSizes }) => ({
  caption: { fontSize: fontSizes.caption, lineHeight: Math.round(fontSizes.caption * 1.4) },
  body: { fontSize: fontSizes.body, lineHeight: Math.round(fontSizes.body * 1.4) },
  heading: {
    fontSize: fontSizes.heading,
    lineHeight: Math.round(fontSizes.heading * 1.3),
    fontWeight: '600',
  },
  title: {
    fontSize: fontSizes.title,
    lineHeight: Math.round(fontSizes.title * 1.3),
    fontWeight: '700',
  },
  bold: { fontWeight: '600' },
  wrapping: { flexShrink: 1 },
  numeric: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));

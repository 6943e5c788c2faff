import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createStyles, type ColorName, type Theme, type Tone } from './theme';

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
  const styles = useStyles();
  const colorStyles = useColorStyles();
  const toneStyles = useToneStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        numeric ? styles.numeric : styles.wrapping,
        bold && styles.bold,
        styles[align],
        tone ? toneStyles[tone] : colorStyles[color],
        style,
      ]}
    />
  );
}

// On the web, a style from a sheet is a cached class, whereas an inline one is converted at each render.
const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const useToneStyles = createStyles(({ tones }) =>
  Object.fromEntries(Object.entries(tones).map(([name, { text }]) => [name, { color: text }])),
);

const useStyles = createStyles(({ fontSizes, textAlign }) => ({
  start: { textAlign: textAlign.start },
  center: { textAlign: textAlign.center },
  end: { textAlign: textAlign.end },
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

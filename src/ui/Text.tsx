import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { useTheme, type Theme } from './theme';

const variants = StyleSheet.create({
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  figure: { fontSize: 19, lineHeight: 24, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
});

export type Tone = Exclude<keyof Theme, 'dark'>;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

/** Small print that explains. */
export function Hint(props: TextProps): ReactElement {
  return <Text variant="small" tone="muted" {...props} />;
}

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: Props): ReactElement {
  return <NativeText {...rest} style={[variants[variant], { color: useTheme()[tone] }, style]} />;
}

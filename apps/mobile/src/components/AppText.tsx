import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, usePalette, type ColorName, type TextVariant } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Takes the rest of its row, and wraps inside it. */
  fill?: boolean;
}

export function AppText({ variant = 'body', color, centered, fill, style, ...rest }: Props): ReactElement {
  const face = TYPE[variant];
  const tint = { color: usePalette()[color ?? face.color] };
  return (
    <Text
      maxFontSizeMultiplier={face.maxScale}
      style={[styles.text, face.style, tint, centered && styles.centered, fill && styles.fill, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});

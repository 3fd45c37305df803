import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  fontFamily,
  typeScale,
  type ColorName,
  type TypeVariant,
} from '../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="push-out"
      {...textProps}
      style={[
        styles.base,
        typeScale[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontFamily, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

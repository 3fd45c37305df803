import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  BUTTON_MAX_FONT_SCALE,
  colors,
  opacities,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../theme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { text: 'onPrimary', fill: 'primary', border: 'primary' },
  secondary: { text: 'primaryDark', fill: 'surface', border: 'borderStrong' },
  danger: { text: 'onPrimary', fill: 'danger', border: 'danger' },
  link: { text: 'primary', fill: 'transparent', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** A 44-point pill, for actions inside a card. */
  compact?: boolean;
  icon?: IconSource;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { text, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !loading && (
        <Icon
          source={icon}
          color={text}
          size={compact ? sizes.iconSmall : sizes.icon}
        />
      )}
      <Typography
        variant={compact ? 'label' : 'button'}
        color={text}
        centered
        maxFontSizeMultiplier={BUTTON_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    borderRadius: radii.sheet,
  },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});

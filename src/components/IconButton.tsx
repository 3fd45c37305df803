import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, type ColorName } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconSource;
  /** The accessibility label. */
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primaryDark',
  disabled = false,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon source={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  disabled: { opacity: opacities.disabled },
});

import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { ListRowContent, listRowStyle } from './ListRow';
import { Touchable } from './Touchable';

interface CheckmarkProps {
  checked: boolean;
  disabled?: boolean;
}

/** The box alone, for a control that lays itself out. */
export function Checkmark({
  checked,
  disabled = false,
}: CheckmarkProps): ReactElement {
  return (
    <View
      style={[
        styles.box,
        disabled && styles.disabled,
        checked && styles.checked,
      ]}
    >
      {checked && (
        <Icon source={Check} color="onPrimary" size={sizes.iconSmall} />
      )}
    </View>
  );
}

interface CheckboxRowProps extends CheckmarkProps {
  title: string;
  /** For a disabled row, the reason. */
  subtitle?: string;
  trailing?: ReactNode;
  onChange(checked: boolean): void;
}

export function CheckboxRow({
  checked,
  disabled = false,
  onChange,
  ...content
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={listRowStyle}
    >
      <ListRowContent
        {...content}
        titleColor={disabled ? 'textDisabled' : 'text'}
        leading={<Checkmark checked={checked} disabled={disabled} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: spacing.xxs,
    borderColor: colors.textDisabled,
  },
  disabled: { borderColor: colors.border, backgroundColor: colors.background },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  /** Shares the row's spare width with its siblings, in place of fixed padding. */
  fill?: boolean;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  fill = false,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, fill && styles.fill, selected && styles.selected]}
    >
      <Typography
        variant="label"
        color={selected ? 'onPrimary' : 'primary'}
        centered
      >
        {label}
      </Typography>
    </Touchable>
  );
}

/** Lays chips or badges out in wrapping rows. */
export function WrapRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface ChipGroupProps<Value> {
  /** The accessibility label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Also called when the selected chip is pressed. */
  onChange(value: Value): void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flexGrow: 1, paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, GRID_MAX_FONT_SCALE, radii, sizes, spacing } from '../theme';
import type { Option } from './Chip';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props<Value> {
  /** The accessibility label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography
              variant="label"
              color={isSelected ? 'text' : 'primary'}
              centered
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: spacing.xs,
    borderColor: colors.primaryTint,
  },
  selected: { backgroundColor: colors.surface },
});

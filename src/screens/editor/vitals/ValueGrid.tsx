import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LIMITS } from '../../../api/constraints.generated';
import { Button } from '../../../components/Button';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import {
  listPickerValues,
  PICKER_COLUMN_COUNT,
  shiftPickerValues,
  TYPICAL_VITALS,
} from '../../../domain/vitalInput';
import { formatVitalValue, type VitalName } from '../../../domain/vitals';
import {
  colors,
  GRID_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../../theme';

/** Below this window height the cells shrink, so that all five rows fit without scrolling. */
const COMPACT_WINDOW_HEIGHT = 660;

interface Props {
  name: VitalName;
  currentValue: number | null;
  previousValue: number | null;
  /** Null means not measured. */
  onSelect(value: number | null): void;
}

export function ValueGrid({
  name,
  currentValue,
  previousValue,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const [values, setValues] = useState(() =>
    listPickerValues(
      name,
      currentValue ?? previousValue ?? TYPICAL_VITALS[name],
    ),
  );
  const { minimum, maximum } = LIMITS.Vitals[name];
  return (
    <>
      <View style={styles.grid}>
        {values.map(value => (
          <Touchable
            key={value}
            onPress={() => onSelect(value)}
            style={[
              styles.cell,
              isCompact && styles.compact,
              value === previousValue && styles.previous,
              value === currentValue && styles.current,
            ]}
          >
            <Typography
              variant={isCompact ? 'heading' : 'title'}
              color={value === currentValue ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {formatVitalValue(name, value)}
            </Typography>
          </Touchable>
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('editor.vitals.smaller')}
          disabled={values.includes(minimum)}
          onPress={() => setValues(shiftPickerValues(name, values, -1))}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={t('editor.vitals.notMeasured')}
          onPress={() => onSelect(null)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={t('editor.vitals.larger')}
          disabled={values.includes(maximum)}
          onPress={() => setValues(shiftPickerValues(name, values, 1))}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  cell: {
    // Too wide for another column to fit beside the gaps; `flexGrow` fills the rest of the row.
    flexBasis: `${100 / (PICKER_COLUMN_COUNT + 1)}%`,
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.xs },
  compact: { minHeight: sizes.touchTarget },
  previous: {
    borderWidth: spacing.xxs,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
});

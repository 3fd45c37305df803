import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Vitals } from '../../../api/schema.generated';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { formatVitalValue, type VitalName } from '../../../domain/vitals';
import { joinParts } from '../../../i18n/formatters';
import {
  colors,
  GRID_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../../theme';
import { formatReading } from '../describeContent';

interface Props {
  names: readonly VitalName[];
  selectedName: VitalName;
  vitals: Vitals;
  onSelect(name: VitalName): void;
}

/** Shows what the picker has taken so far, and returns to any vital. */
export function VitalTabs({
  names,
  selectedName,
  vitals,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.row}>
      {names.map(name => {
        const value = vitals[name] ?? null;
        const isSelected = name === selectedName;
        const textProps = {
          color: isSelected ? 'onPrimary' : 'text',
          numberOfLines: 1,
          maxFontSizeMultiplier: GRID_MAX_FONT_SCALE,
        } as const;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={joinParts(
              t(`editor.vitals.shortName.${name}`),
              formatReading(name, value),
            )}
            onPress={() => onSelect(name)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Typography variant="badge" {...textProps}>
              {t(`editor.vitals.shortName.${name}`)}
            </Typography>
            <Typography variant="heading" {...textProps}>
              {value === null ? '—' : formatVitalValue(name, value)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  selected: { backgroundColor: colors.primary },
});

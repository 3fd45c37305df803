import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_DAY } from '../domain/calendar';
import { formatMinuteOfDay } from '../i18n/formatters';
import { colors, GRID_MAX_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { Button } from './Button';
import { PeriodStepper } from './PeriodStepper';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const GRID_VALUES = {
  hour: Array.from({ length: 24 }, (_, index) => index),
  minute: Array.from({ length: 12 }, (_, index) => index * 5),
};

interface GridProps {
  unit: keyof typeof GRID_VALUES;
  selectedValue: number;
  onSelect(value: number): void;
}

function NumberGrid({
  unit,
  selectedValue,
  onSelect,
}: GridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t(`common.calendar.${unit}`)}>
      <Typography variant="label" color="textMuted">
        {t(`common.calendar.${unit}`)}
      </Typography>
      <View style={styles.grid}>
        {GRID_VALUES[unit].map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            aria-label={t(`common.calendar.${unit}Option`, { value })}
            onPress={() => onSelect(value)}
            style={[styles.cell, value === selectedValue && styles.selected]}
          >
            <Typography
              variant="button"
              color={value === selectedValue ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {unit === 'minute' ? String(value).padStart(2, '0') : value}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface TimeSheetProps {
  title: string;
  initialMinuteOfDay: number;
  /** Followed by `onClose`. */
  onSelect(minuteOfDay: number): void;
  onClose(): void;
}

export function TimeSheet({
  title,
  initialMinuteOfDay,
  onSelect,
  onClose,
}: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [minuteOfDay, setMinuteOfDay] = useState(initialMinuteOfDay);
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;

  function confirmTime(): void {
    onSelect(minuteOfDay);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmTime} />}
    >
      <PeriodStepper
        title={formatMinuteOfDay(minuteOfDay)}
        previousLabel={t('common.calendar.earlier')}
        nextLabel={t('common.calendar.later')}
        onStep={direction =>
          setMinuteOfDay(
            (minuteOfDay + direction + MINUTES_PER_DAY) % MINUTES_PER_DAY,
          )
        }
      />
      <NumberGrid
        unit="hour"
        selectedValue={hour}
        onSelect={value => setMinuteOfDay(value * 60 + minute)}
      />
      <NumberGrid
        unit="minute"
        selectedValue={minute}
        onSelect={value => setMinuteOfDay(hour * 60 + value)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '16.66%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: spacing.xxs,
    borderColor: colors.surface,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.primary },
});

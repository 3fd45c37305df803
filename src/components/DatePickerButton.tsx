import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getHolidayName } from '../domain/holidays';
import { getLanguage } from '../i18n';
import { formatLongDate, joinParts } from '../i18n/formatters';
import { GRID_MAX_FONT_SCALE, sizes, spacing } from '../theme';
import { CalendarSheet } from './CalendarSheet';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** At the normal font size. With less room than this, a wrapping header moves the next control down. */
const MIN_DATE_WIDTH = 140;

interface Props {
  date: string;
  /** Shown above the date, before the name of its holiday. */
  caption?: string;
  onSelect(date: string): void;
}

/** A header's date, which opens the calendar. */
export function DatePickerButton({
  date,
  caption,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const fullCaption = joinParts(caption, getHolidayName(date)?.[getLanguage()]);
  return (
    <>
      <Touchable
        testID="date-picker"
        accessibilityHint={t('common.calendar.title')}
        onPress={() => setIsCalendarOpen(true)}
        style={[styles.button, { flexBasis: MIN_DATE_WIDTH * fontScale }]}
      >
        {fullCaption !== '' && (
          <Typography
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {fullCaption}
          </Typography>
        )}
        <View style={styles.dateRow}>
          <Typography
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            style={styles.date}
          >
            {formatLongDate(date)}
          </Typography>
          <Icon source={ChevronDown} color="text" size={sizes.iconSmall} />
        </View>
      </Touchable>
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={date}
          onSelect={onSelect}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  date: { flexShrink: 1 },
});

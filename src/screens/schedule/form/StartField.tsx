import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalendarSheet } from '../../../components/CalendarSheet';
import { ErrorAnchor } from '../../../components/form/FormBody';
import { useFormField } from '../../../components/form/useFormField';
import { PickerField } from '../../../components/PickerField';
import { TimeSheet } from '../../../components/TimeSheet';
import {
  createInstant,
  getTokyoDate,
  getTokyoMinuteOfDay,
} from '../../../domain/calendar';
import { getHolidayName } from '../../../domain/holidays';
import { getLanguage } from '../../../i18n';
import { formatShortDate, formatTime } from '../../../i18n/formatters';
import { spacing } from '../../../theme';

export function StartField(): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<string>('start');
  const [openPicker, setOpenPicker] = useState<'date' | 'time'>();
  const date = getTokyoDate(value);
  const minuteOfDay = getTokyoMinuteOfDay(value);
  const closePicker = (): void => setOpenPicker(undefined);
  return (
    <ErrorAnchor invalid={Boolean(error)}>
      <View style={styles.row}>
        <View style={styles.date}>
          <PickerField
            label={t('schedule.form.date')}
            value={formatShortDate(date)}
            hint={getHolidayName(date)?.[getLanguage()]}
            error={error}
            onPress={() => setOpenPicker('date')}
          />
        </View>
        <View style={styles.time}>
          <PickerField
            label={t('schedule.form.time')}
            value={formatTime(value)}
            onPress={() => setOpenPicker('time')}
          />
        </View>
      </View>
      {openPicker === 'date' && (
        <CalendarSheet
          selectedDate={date}
          onSelect={newDate => setValue(createInstant(newDate, minuteOfDay))}
          onClose={closePicker}
        />
      )}
      {openPicker === 'time' && (
        <TimeSheet
          title={t('schedule.form.time')}
          initialMinuteOfDay={minuteOfDay}
          onSelect={newMinute => setValue(createInstant(date, newMinute))}
          onClose={closePicker}
        />
      )}
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 4 },
  time: { flexGrow: 3 },
});

import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DatePeriod } from '../../../api/schema.generated';
import { Button } from '../../../components/Button';
import { CalendarSheet } from '../../../components/CalendarSheet';
import { WrapRow } from '../../../components/Chip';
import { FieldFrame } from '../../../components/FieldFrame';
import { ErrorAnchor } from '../../../components/form/FormBody';
import { useFormField } from '../../../components/form/useFormField';
import { IconButton } from '../../../components/IconButton';
import { addDays } from '../../../domain/calendar';
import {
  findSpecialInstructionError,
  MAX_SPECIAL_INSTRUCTION_DAY_COUNT,
} from '../../../domain/instruction';
import { i18n } from '../../../i18n';
import { formatFullDate } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { formatPeriod } from '../patientText';

const COLLAPSED_PERIOD_COUNT = 3;
const LIMIT_VALUES = { limit: MAX_SPECIAL_INSTRUCTION_DAY_COUNT };
const BOUND_LABEL_KEYS = {
  start: 'patients.form.specialStart',
  end: 'patients.form.specialEnd',
} as const;

function validatePeriods(periods: DatePeriod[]): string | undefined {
  const errorCode = periods.map(findSpecialInstructionError).find(Boolean);
  if (errorCode === 'period_too_long') {
    return i18n.t('patients.form.specialTooLong', LIMIT_VALUES);
  }
  return errorCode && i18n.t('patients.form.instructionEndBeforeStart');
}

interface PeriodRowProps {
  period: DatePeriod;
  onChange(period: DatePeriod): void;
  onRemove(): void;
}

function PeriodRow({
  period,
  onChange,
  onRemove,
}: PeriodRowProps): ReactElement {
  const { t } = useTranslation();
  const [editedBound, setEditedBound] = useState<keyof DatePeriod>();
  return (
    <View style={styles.row}>
      <View style={styles.dates}>
        <WrapRow>
          {(['start', 'end'] as const).map(bound => (
            <Button
              key={bound}
              compact
              variant="secondary"
              label={t(`patients.form.specialBound.${bound}`, {
                date: formatFullDate(period[bound]),
              })}
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </WrapRow>
      </View>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('patients.form.specialRemove', {
          period: formatPeriod(period.start, period.end),
        })}
        onPress={onRemove}
      />
      {editedBound && (
        <CalendarSheet
          title={t(BOUND_LABEL_KEYS[editedBound])}
          selectedDate={period[editedBound]}
          onSelect={date => onChange({ ...period, [editedBound]: date })}
          onClose={() => setEditedBound(undefined)}
        />
      )}
    </View>
  );
}

/** A new period starts on the chosen date and lasts the longest allowed time. */
export function SpecialInstructionsField(): ReactElement {
  const { t } = useTranslation();
  const { value: periods, setValue } = useFormField<DatePeriod[]>(
    'specialInstructions',
    validatePeriods,
  );
  const [isAdding, setIsAdding] = useState(false);
  const [hiddenCount, setHiddenCount] = useState(
    periods.length - COLLAPSED_PERIOD_COUNT,
  );
  const error = validatePeriods(periods);

  function addPeriod(start: string): void {
    const end = addDays(start, MAX_SPECIAL_INSTRUCTION_DAY_COUNT - 1);
    setValue([...periods, { start, end }]);
  }

  return (
    <ErrorAnchor invalid={Boolean(error)}>
      <FieldFrame
        label={t('patients.field.specialInstructions')}
        hint={t('patients.form.specialHint', LIMIT_VALUES)}
        error={error}
      >
        {hiddenCount > 0 && (
          <Button
            compact
            variant="link"
            label={t('patients.form.specialShowAll')}
            onPress={() => setHiddenCount(0)}
          />
        )}
        {periods.map(
          (period, index) =>
            index >= hiddenCount && (
              <PeriodRow
                key={index}
                period={period}
                onChange={changedPeriod =>
                  setValue(
                    periods.map(other =>
                      other === period ? changedPeriod : other,
                    ),
                  )
                }
                onRemove={() =>
                  setValue(periods.filter(other => other !== period))
                }
              />
            ),
        )}
        <Button
          compact
          variant="secondary"
          icon={Plus}
          label={t('patients.form.specialAdd')}
          onPress={() => setIsAdding(true)}
        />
      </FieldFrame>
      {isAdding && (
        <CalendarSheet
          title={t(BOUND_LABEL_KEYS.start)}
          selectedDate={undefined}
          onSelect={addPeriod}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dates: { flex: 1 },
});

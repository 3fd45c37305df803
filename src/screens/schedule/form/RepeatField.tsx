import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/constraints.generated';
import { ChipGroup } from '../../../components/Chip';
import { FieldFrame } from '../../../components/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import { addDays, DAYS_PER_WEEK, getTokyoDate } from '../../../domain/calendar';
import { formatShortDate } from '../../../i18n/formatters';
import { useVisitFormValues } from './visitFormValues';

const DEFAULT_WEEK_COUNT = 4;
const WEEK_COUNTS = Array.from(
  { length: LIMITS.VisitInput.repeatWeeks.maximum },
  (_, index) => index + 1,
).slice(1);

export function RepeatField(): ReactElement {
  const { t } = useTranslation();
  const { start } = useVisitFormValues();
  const { value, setValue, error } = useFormField<number>('repeatWeeks');
  const isWeekly = value > 1;
  const lastDate = addDays(getTokyoDate(start), (value - 1) * DAYS_PER_WEEK);
  return (
    <>
      <FieldFrame label={t('schedule.form.repeat')} error={error}>
        <ChipGroup
          label={t('schedule.form.repeat')}
          options={[
            { value: 1, label: t('schedule.form.repeatNone') },
            {
              value: isWeekly ? value : DEFAULT_WEEK_COUNT,
              label: t('schedule.form.repeatWeekly'),
            },
          ]}
          value={value}
          onChange={setValue}
        />
      </FieldFrame>
      {isWeekly && (
        <FieldFrame
          label={t('schedule.form.repeatCount')}
          hint={t('schedule.form.repeatUntil', {
            date: formatShortDate(lastDate),
          })}
        >
          <ChipGroup
            label={t('schedule.form.repeatCount')}
            options={WEEK_COUNTS.map(weekCount => ({
              value: weekCount,
              label: t('schedule.form.repeatOption', { value: weekCount }),
            }))}
            value={value}
            onChange={setValue}
          />
        </FieldFrame>
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/constraints.generated';
import { FieldFrame } from '../../../components/FieldFrame';
import { ErrorAnchor } from '../../../components/form/FormBody';
import { useFormField } from '../../../components/form/useFormField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextBox } from '../../../components/TextBox';
import { parseDuration } from '../../../domain/schedule/duration';
import { getVisitEnd } from '../../../domain/schedule/visit';
import { formatTime } from '../../../i18n/formatters';
import { useVisitFormValues } from './visitFormValues';

const PRESET_DURATIONS_MIN = [20, 30, 40, 60, 90];

export function DurationField(): ReactElement {
  const { t } = useTranslation();
  const { start } = useVisitFormValues();
  const rangeMessage = t(
    'common.validation.range',
    LIMITS.VisitInput.durationMin,
  );
  // The text box is uncontrolled, so a preset replaces it by changing its key.
  const [presetPressCount, setPresetPressCount] = useState(0);
  const { value, setValue, error } = useFormField<string>(
    'durationMin',
    text => (parseDuration(text) === null ? rangeMessage : undefined),
  );
  const label = t('schedule.form.duration');
  const durationMin = parseDuration(value);
  const hint =
    durationMin === null
      ? rangeMessage
      : t('schedule.form.endsAt', {
          time: formatTime(getVisitEnd({ start, durationMin })),
        });

  function selectPreset(presetMin: number): void {
    setValue(String(presetMin));
    setPresetPressCount(count => count + 1);
  }

  return (
    <ErrorAnchor invalid={Boolean(error)}>
      <FieldFrame label={label} hint={hint} error={error}>
        <SegmentedControl
          label={label}
          options={PRESET_DURATIONS_MIN.map(presetMin => ({
            value: presetMin,
            label: String(presetMin),
          }))}
          value={durationMin ?? 0}
          onChange={selectPreset}
        />
        <TextBox
          key={presetPressCount}
          label={label}
          inputMode="numeric"
          selectTextOnFocus
          invalid={Boolean(error)}
          defaultValue={value}
          onChangeText={setValue}
        />
      </FieldFrame>
    </ErrorAnchor>
  );
}

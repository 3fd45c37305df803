import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FieldError } from '../../../components/FieldFrame';
import { TextBox } from '../../../components/TextBox';
import { parseVitalText, TYPICAL_VITALS } from '../../../domain/vitalInput';
import {
  formatVitalValue,
  VITAL_DECIMAL_COUNTS,
  type VitalName,
} from '../../../domain/vitals';
import { typeScale } from '../../../theme';

interface Props {
  name: VitalName;
  currentValue: number | null;
  /** Called while typing, so that leaving the keypad keeps the number. */
  onChange(value: number | null): void;
  /** Null means not measured. */
  onSelect(value: number | null): void;
}

/** Takes any number from the system keypad. A value out of range is reported at its row. */
export function VitalKeypad({
  name,
  currentValue,
  onChange,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [initialValue] = useState(currentValue);
  const [text, setText] = useState(
    currentValue === null ? '' : formatVitalValue(name, currentValue),
  );
  const [rejectedText, setRejectedText] = useState<string>();
  const isRejected = text === rejectedText;

  function changeText(newText: string): void {
    setText(newText);
    const value = parseVitalText(name, newText);
    onChange(value === undefined ? initialValue : value);
  }

  function confirmText(): void {
    const value = parseVitalText(name, text);
    if (value === undefined) {
      setRejectedText(text);
    } else {
      onSelect(value);
    }
  }

  return (
    <>
      <TextBox
        autoFocus
        selectTextOnFocus
        label={t(`common.vital.${name}`)}
        inputMode={VITAL_DECIMAL_COUNTS[name] > 0 ? 'decimal' : 'numeric'}
        invalid={isRejected}
        defaultValue={text}
        onChangeText={changeText}
        onSubmitEditing={confirmText}
        style={styles.input}
      />
      {isRejected && (
        <FieldError
          message={t('editor.vitals.invalidNumber', {
            example: formatVitalValue(name, TYPICAL_VITALS[name]),
          })}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('editor.vitals.notMeasured')}
          onPress={() => onSelect(null)}
        />
        <Button label={t('common.done')} onPress={confirmText} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: typeScale.display.fontSize,
    fontWeight: typeScale.display.fontWeight,
    textAlign: 'center',
  },
});

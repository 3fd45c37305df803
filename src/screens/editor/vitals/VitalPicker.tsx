import Calculator from 'lucide-react-native/icons/calculator';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Vitals } from '../../../api/schema.generated';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import type { RecordContent } from '../../../domain/recordContent';
import {
  formatVitalValue,
  VITAL_NAMES,
  type VitalName,
} from '../../../domain/vitals';
import { spacing } from '../../../theme';
import { formatVitalLabel } from '../describeContent';
import { ValueGrid } from './ValueGrid';
import { VitalKeypad } from './VitalKeypad';
import { VitalTabs } from './VitalTabs';

/** Taken at every visit, in this order. Weight is measured less often and is picked on its own. */
const ROUTINE_NAMES: VitalName[] = VITAL_NAMES.filter(
  name => name !== 'weightKg',
);

interface Props {
  initialName: VitalName;
  previousVitals: Vitals;
  /** Follows `onClose` when the last routine vital was taken and every vital is valid. */
  onComplete(): void;
  onClose(): void;
}

export function VitalPicker({
  initialName,
  previousVitals,
  onComplete,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm<RecordContent>();
  const { values } = useFormState<RecordContent>({
    subscription: { values: true },
  });
  const [name, setName] = useState(initialName);
  const [usesKeypad, setUsesKeypad] = useState(false);
  const isRoutine = ROUTINE_NAMES.includes(name);
  const vitals = values?.vitals ?? {};
  const currentValue = vitals[name] ?? null;
  const previousValue = previousVitals[name] ?? null;

  function changeValue(value: number | null): void {
    form.change('vitals', { ...vitals, [name]: value });
  }

  function recordValue(value: number | null): void {
    changeValue(value);
    const nextName = isRoutine
      ? ROUTINE_NAMES[ROUTINE_NAMES.indexOf(name) + 1]
      : undefined;
    if (nextName) {
      setName(nextName);
      return;
    }
    onClose();
    if (isRoutine && !form.getState().errors?.vitals) {
      onComplete();
    }
  }

  return (
    <Sheet hidesTitle title={t('editor.vitals.pickerTitle')} onClose={onClose}>
      {isRoutine && (
        <VitalTabs
          names={ROUTINE_NAMES}
          selectedName={name}
          vitals={vitals}
          onSelect={setName}
        />
      )}
      <View style={styles.titleRow}>
        <View aria-live="polite" style={styles.titles}>
          <Typography role="heading" variant="heading">
            {formatVitalLabel(name)}
          </Typography>
          {previousValue !== null && (
            <Typography variant="caption" color="textMuted">
              {t(
                usesKeypad
                  ? 'editor.vitals.previous'
                  : 'editor.vitals.previousHint',
                { value: formatVitalValue(name, previousValue) },
              )}
            </Typography>
          )}
        </View>
        <Button
          compact
          variant="secondary"
          icon={usesKeypad ? LayoutGrid : Calculator}
          label={t(usesKeypad ? 'editor.vitals.grid' : 'editor.vitals.keypad')}
          onPress={() => setUsesKeypad(!usesKeypad)}
        />
      </View>
      {usesKeypad ? (
        <VitalKeypad
          key={name}
          name={name}
          currentValue={currentValue}
          onChange={changeValue}
          onSelect={recordValue}
        />
      ) : (
        <ValueGrid
          key={name}
          name={name}
          currentValue={currentValue}
          previousValue={previousValue}
          onSelect={recordValue}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});

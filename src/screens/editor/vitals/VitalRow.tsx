import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../components/FieldFrame';
import { ErrorAnchor } from '../../../components/form/FormBody';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { stepVital, TYPICAL_VITALS } from '../../../domain/vitalInput';
import { formatVitalValue, type VitalName } from '../../../domain/vitals';
import { joinParts } from '../../../i18n/formatters';
import { GRID_MAX_FONT_SCALE, sizes, spacing } from '../../../theme';
import { describeVitalError, formatReading } from '../describeContent';
import { useContentField } from '../useContentField';
import { StepButton } from './StepButton';

const VALUE_MIN_WIDTH = 64;

interface Props {
  name: VitalName;
  previousValue: number | null;
  onOpenPicker(name: VitalName): void;
}

export const VitalRow = memo(function VitalRowContent({
  name,
  previousValue,
  onOpenPicker,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, errorCode } = useContentField(`vitals.${name}`);
  const label = t(`common.vital.${name}`);
  const baseValue = value ?? previousValue ?? TYPICAL_VITALS[name];
  const valueColor = value === null ? 'textMuted' : 'text';

  return (
    <ErrorAnchor invalid={Boolean(errorCode)}>
      <View testID={`vital-${name}`} style={styles.container}>
        <View style={styles.row}>
          <View style={styles.labels}>
            <Typography variant="label">
              {t(`editor.vitals.rowLabel.${name}`)}
            </Typography>
            {previousValue !== null && (
              <Typography variant="caption" color="textMuted">
                {t('editor.vitals.previous', {
                  value: formatVitalValue(name, previousValue),
                })}
              </Typography>
            )}
          </View>
          <View style={styles.stepper}>
            <StepButton
              icon={Minus}
              label={t('editor.vitals.decrease', { name: label })}
              onStep={() => setValue(stepVital(name, baseValue, -1))}
            />
            <Touchable
              aria-label={joinParts(label, formatReading(name, value))}
              onPress={() => onOpenPicker(name)}
              style={styles.value}
            >
              <Typography
                variant="display"
                color={errorCode ? 'danger' : valueColor}
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              >
                {value === null ? '—' : formatVitalValue(name, value)}
              </Typography>
            </Touchable>
            <StepButton
              icon={Plus}
              label={t('editor.vitals.increase', { name: label })}
              onStep={() => setValue(stepVital(name, baseValue, 1))}
            />
          </View>
        </View>
        {errorCode && (
          <FieldError message={describeVitalError(name, errorCode)} />
        )}
      </View>
    </ErrorAnchor>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  labels: { flexGrow: 1 },
  // A child with `flexGrow` would make Yoga stretch the stepper over a whole line on a narrow phone.
  stepper: {
    minWidth: '62%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  value: {
    minWidth: VALUE_MIN_WIDTH,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

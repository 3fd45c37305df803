import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { fieldBoxStyles } from '../../components/FieldFrame';
import type { TextInputHandle } from '../../components/TextBox';
import { Typography } from '../../components/Typography';
import {
  parseVerificationCode,
  VERIFICATION_CODE_LENGTH,
} from '../../domain/credentials';
import { colors, GRID_MAX_FONT_SCALE, spacing } from '../../theme';

/** iOS delivers no touches to a view whose opacity is 0.01 or less. */
const HIDDEN_INPUT_OPACITY = 0.02;

interface Props {
  ref: Ref<TextInputHandle>;
  /** The digits to draw. The input itself is uncontrolled. */
  code: string;
  invalid: boolean;
  onChange(code: string): void;
}

/** One box per digit, below a single invisible input that takes typing, paste and autofill. */
export function CodeInput({
  ref,
  code,
  invalid,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              fieldBoxStyles.box,
              styles.box,
              index === code.length && styles.next,
              invalid && fieldBoxStyles.invalid,
            ]}
          >
            <Typography
              variant="display"
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {code[index]}
            </Typography>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        autoFocus
        caretHidden
        aria-label={t('auth.verification.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={text => onChange(parseVerificationCode(text))}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  next: { borderWidth: spacing.xxs, borderColor: colors.primary },
  input: {
    ...StyleSheet.absoluteFill,
    color: colors.transparent,
    opacity: HIDDEN_INPUT_OPACITY,
  },
});

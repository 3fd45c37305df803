import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Typography } from './Typography';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon source={CircleAlert} color="danger" size={sizes.iconSmall} />
      <Typography variant="label" color="danger" style={styles.text}>
        {message}
      </Typography>
    </View>
  );
}

export interface FieldFrameProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below it. */
export function FieldFrame({
  label,
  required = false,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <Typography variant="label" style={styles.text}>
          {label}
        </Typography>
        {required && <Badge label={t('common.required')} tone="danger" />}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Typography variant="caption" color="textMuted">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});

/** The bordered box of a text, search or picker field. */
export const fieldBoxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Typography } from './Typography';

/** Holds the longest English word of a label on a narrow phone. */
const LABEL_MIN_WIDTH = 78;

interface Props {
  label: string;
  /** A string is shown as text. */
  children: ReactNode;
}

/** A read-only label and value in a `RowsCard`. */
export function InfoRow({ label, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Typography variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Typography>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <Typography variant="label">{children}</Typography>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  label: { width: '28%', minWidth: LABEL_MIN_WIDTH },
  value: { flex: 1 },
});

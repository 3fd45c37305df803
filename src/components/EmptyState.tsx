import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

interface Props {
  icon: IconSource;
  title: string;
  message?: string;
  /** The next step, usually a `Button`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon source={icon} size={sizes.iconIllustration} />
      </View>
      <Typography role="heading" variant="title" centered>
        {title}
      </Typography>
      {message ? (
        <Typography color="textMuted" centered>
          {message}
        </Typography>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  circle: {
    width: sizes.illustration,
    height: sizes.illustration,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  actions: { minWidth: '60%', maxWidth: '100%', gap: spacing.sm },
});

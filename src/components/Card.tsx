import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<
  ViewProps,
  'style' | 'children' | 'onLayout' | 'testID'
> {
  onPress?(): void;
}

export function Card({
  style,
  onPress,
  ...viewProps
}: CardProps): ReactElement {
  return onPress ? (
    <Touchable
      {...viewProps}
      onPress={() => onPress()}
      style={[styles.card, style]}
    />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

/** A card that draws a divider between its children. Each child sets its own vertical padding. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.card, styles.rows]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rows: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});

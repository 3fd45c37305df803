import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../theme';

/** Keeps the caret, and the error below its field, above a footer that rides on the keyboard. */
const CARET_CLEARANCE = 2 * sizes.control + spacing.xl;

/** The root of a screen: a header, a body and an optional `ScreenFooter`. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.screen}>{children}</View>;
}

/** Returns the `contentContainerStyle` of a screen's scroll view or list. */
export function useBodyStyle(): ComponentProps<typeof View>['style'] {
  const insets = useSafeAreaInsets();
  return [styles.body, { paddingBottom: spacing.lg + insets.bottom }];
}

/** A scrolling body that keeps the focused field above the keyboard. */
export function ScreenBody({
  contentContainerStyle,
  ...scrollProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const bodyStyle = useBodyStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[bodyStyle, contentContainerStyle]}
    />
  );
}

/** The sticky actions, above the keyboard and the home indicator. Children are stacked; `ButtonRow` sets them side by side. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});

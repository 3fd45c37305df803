import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from './EmptyState';
import { Screen, ScreenBody, ScreenFooter } from './Screen';

interface Props extends Omit<ComponentProps<typeof EmptyState>, 'children'> {
  /** Shown above the message, and scrolls with it. */
  notice?: ReactNode;
  /** The footer's actions. */
  children: ReactNode;
}

/** A screen without a header that holds one message. It needs no navigator. */
export function MessageScreen({
  notice,
  children,
  ...message
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenBody style={{ marginTop: insets.top }}>
        {notice}
        <EmptyState {...message} />
      </ScreenBody>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from './EmptyState';
import { Screen, ScreenBody, ScreenFooter } from './Screen';

interface Props extends Omit<ComponentProps<typeof EmptyState>, 'children'> {
  /** The footer's notices and actions. */
  children: ReactNode;
}

/** A screen without a header that holds one message. It needs no navigator. */
export function MessageScreen({ children, ...message }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenBody style={{ marginTop: insets.top }}>
        <EmptyState {...message} />
      </ScreenBody>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}

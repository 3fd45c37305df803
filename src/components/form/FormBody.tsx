import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { ScreenBody } from '../Screen';

const SCROLL_EVENT_INTERVAL_MS = 16;

type ViewHandle = ComponentRef<typeof View>;

const InvalidViewsContext = createContext<Set<ViewHandle> | null>(null);

/** Marks a field, so that `FormBody` can scroll to it while it is `invalid`. */
export function ErrorAnchor({
  invalid,
  children,
}: {
  invalid: boolean;
  children: ReactNode;
}): ReactElement {
  const invalidViews = useContext(InvalidViewsContext);
  const viewRef = useRef<ViewHandle>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!invalid || !view) {
      return undefined;
    }
    invalidViews?.add(view);
    return () => {
      invalidViews?.delete(view);
    };
  }, [invalid, invalidViews]);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

function measureTop(view: ViewHandle, ancestor: ViewHandle): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

interface FormBodyProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** The number of failed submissions. Each increase scrolls to the first invalid field. */
  failureCount: number;
  /** For a screen that also scrolls the body itself. */
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  children: ReactNode;
}

/** A `ScreenBody` for a form. */
export function FormBody({
  failureCount,
  scrollRef: sharedScrollRef,
  onScroll,
  children,
}: FormBodyProps): ReactElement {
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = sharedScrollRef ?? ownScrollRef;
  const contentRef = useRef<ViewHandle>(null);
  const [invalidViews] = useState(() => new Set<ViewHandle>());

  useEffect(() => {
    const content = contentRef.current;
    if (failureCount === 0 || !content || invalidViews.size === 0) {
      return;
    }
    Keyboard.dismiss();
    void Promise.all(
      [...invalidViews].map(view => measureTop(view, content)),
    ).then(tops => scrollRef.current?.scrollTo({ y: Math.min(...tops) }));
  }, [failureCount, invalidViews, scrollRef]);

  return (
    <ScreenBody
      ref={scrollRef}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={onScroll}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <InvalidViewsContext value={invalidViews}>
          {children}
        </InvalidViewsContext>
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });

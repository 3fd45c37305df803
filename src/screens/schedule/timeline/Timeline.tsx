import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getOpeningMinute } from '../../../domain/schedule/dayLayout';
import { colors } from '../../../theme';
import { HourGrid } from './HourGrid';
import {
  HOUR_LABEL_WIDTH,
  TIMELINE_PADDING,
  type TimelineColumn,
  type TimelineScale,
} from './layout';
import type { TimelineScroll } from './useTimelineScroll';

interface Props {
  columns: TimelineColumn[];
  scale: TimelineScale;
  scroll: TimelineScroll;
  /** The rendered `columns`, and anything positioned over them. */
  children: ReactNode;
}

/** 24 hours that scroll vertically, beside columns that also scroll horizontally. */
export function Timeline({
  columns,
  scale,
  scroll,
  children,
}: Props): ReactElement {
  const [openingOffset] = useState(() => ({
    x: 0,
    y:
      getOpeningMinute(columns.flatMap(column => column.blocks)) *
      scale.minuteHeight,
  }));
  const hasOpenedRef = useRef(false);

  function scrollToOpeningOffset(): void {
    if (!hasOpenedRef.current) {
      hasOpenedRef.current = true;
      scroll.y.ref.current?.scrollTo({ ...openingOffset, animated: false });
    }
  }

  return (
    <Animated.ScrollView
      ref={scroll.y.ref}
      testID="timeline"
      onContentSizeChange={scrollToOpeningOffset}
      onLayout={event =>
        scroll.y.viewportSize.set(event.nativeEvent.layout.height)
      }
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <View>
        <HourGrid minuteHeight={scale.minuteHeight} />
        <Animated.ScrollView
          ref={scroll.x.ref}
          horizontal
          bounces={false}
          onLayout={event =>
            scroll.x.viewportSize.set(event.nativeEvent.layout.width)
          }
          style={styles.columns}
        >
          {children}
        </Animated.ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, backgroundColor: colors.surface },
  content: { paddingVertical: TIMELINE_PADDING },
  columns: { marginLeft: HOUR_LABEL_WIDTH },
});

import { useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { MINUTES_PER_DAY } from '../../../domain/calendar';
import { TIMELINE_PADDING, type TimelineScale } from './layout';

/** What the UI thread needs to follow and drive one scroll view. Sizes are in points. */
export interface ScrollAxis {
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  viewportSize: SharedValue<number>;
  contentSize: number;
}

export interface TimelineScroll {
  x: ScrollAxis;
  y: ScrollAxis;
}

function useScrollAxis(contentSize: number): ScrollAxis {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(ref);
  const viewportSize = useSharedValue(0);
  return useMemo(
    () => ({ ref, offset, viewportSize, contentSize }),
    [ref, offset, viewportSize, contentSize],
  );
}

export function useTimelineScroll(
  scale: TimelineScale,
  columnCount: number,
): TimelineScroll {
  return {
    x: useScrollAxis(columnCount * scale.columnWidth),
    y: useScrollAxis(
      MINUTES_PER_DAY * scale.minuteHeight + 2 * TIMELINE_PADDING,
    ),
  };
}

import { snapStartMinute } from '../../../domain/schedule/drag';
import type { SharedValue } from 'react-native-reanimated';
import type { TimelineScale } from './layout';
import type { TimelineScroll } from './useTimelineScroll';

export interface DragTarget {
  visitId: string;
  columnIndex: number;
  startMinute: number;
}

/** A drag's progress along one axis, in points. */
export interface DragAxis {
  /** The pointer's position in the viewport on activation. */
  initialPosition: number;
  initialScrollOffset: number;
  translation: number;
}

export interface ActiveDrag {
  origin: DragTarget;
  x: DragAxis;
  y: DragAxis;
}

/** What the blocks and the preview of one day timeline share on the UI thread. */
export interface DragState {
  activeDrag: SharedValue<ActiveDrag | null>;
  scroll: TimelineScroll;
  scale: TimelineScale;
  columnCount: number;
}

function getContentDistance(axis: DragAxis, scrollOffset: number): number {
  'worklet';
  return axis.translation + scrollOffset - axis.initialScrollOffset;
}

/** Returns where the dragged visit would be dropped now, or null without a drag. */
export function getDragTarget(state: DragState): DragTarget | null {
  'worklet';
  const { scroll, scale, columnCount } = state;
  const drag = state.activeDrag.get();
  if (!drag) {
    return null;
  }
  const { visitId, columnIndex, startMinute } = drag.origin;
  const columnOffset = Math.round(
    getContentDistance(drag.x, scroll.x.offset.get()) / scale.columnWidth,
  );
  const offsetMin =
    getContentDistance(drag.y, scroll.y.offset.get()) / scale.minuteHeight;
  return {
    visitId,
    columnIndex: Math.min(
      Math.max(0, columnIndex + columnOffset),
      columnCount - 1,
    ),
    startMinute: snapStartMinute(startMinute, offsetMin),
  };
}

export function isSameTarget(
  first: DragTarget | null,
  second: DragTarget | null,
): boolean {
  'worklet';
  return (
    first?.visitId === second?.visitId &&
    first?.columnIndex === second?.columnIndex &&
    first?.startMinute === second?.startMinute
  );
}

/** The arithmetic of dragging a visit. These functions run on the UI thread. */
import { MINUTES_PER_DAY } from '../calendar';

const SNAP_INTERVAL_MIN = 5;
/** The distance from a viewport's edge, in points, within which a drag scrolls. */
const EDGE_ZONE_SIZE = 56;
/** In points per millisecond. */
const MAX_SCROLL_SPEED = 0.5;
/** The translation toward an edge, in points, below which a drag never scrolls. */
const MIN_SCROLL_TRANSLATION = 16;

/** Returns `startMinute` moved by `offsetMin`, snapped and kept within the day. An offset of under half an interval is no move. */
export function snapStartMinute(
  startMinute: number,
  offsetMin: number,
): number {
  'worklet';
  if (Math.abs(offsetMin) < SNAP_INTERVAL_MIN / 2) {
    return startMinute;
  }
  const intervalCount = Math.round(
    (startMinute + offsetMin) / SNAP_INTERVAL_MIN,
  );
  return Math.min(
    Math.max(0, intervalCount * SNAP_INTERVAL_MIN),
    MINUTES_PER_DAY - SNAP_INTERVAL_MIN,
  );
}

/**
 * Returns the signed scroll speed along one axis, in points per millisecond, for a pointer that
 * started at `initialPosition` in the viewport and has moved by `translation`.
 */
export function getEdgeScrollSpeed(
  initialPosition: number,
  translation: number,
  viewportSize: number,
): number {
  'worklet';
  const position = initialPosition + translation;
  const edgeDistance = translation < 0 ? position : viewportSize - position;
  if (
    Math.abs(translation) < MIN_SCROLL_TRANSLATION ||
    edgeDistance >= EDGE_ZONE_SIZE
  ) {
    return 0;
  }
  const intensity = Math.min(1, 1 - edgeDistance / EDGE_ZONE_SIZE);
  return Math.sign(translation) * intensity * MAX_SCROLL_SPEED;
}

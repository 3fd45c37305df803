import { useCallback } from 'react';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  type FrameInfo,
} from 'react-native-reanimated';
import { getEdgeScrollSpeed } from '../../../domain/schedule/drag';
import type { DragState } from './dragState';

/** Scrolls the timeline along `axisName` on every frame in which the dragging pointer is at an edge. */
export function useEdgeScrolling(
  axisName: 'x' | 'y',
  { activeDrag, scroll }: DragState,
): void {
  const axis = scroll[axisName];
  // A new callback would be registered again, and skip a frame, on each render.
  const scrollFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const drag = activeDrag.get()?.[axisName];
      if (!drag || timeSincePreviousFrame === null) {
        return;
      }
      const viewportSize = axis.viewportSize.get();
      const speed = getEdgeScrollSpeed(
        drag.initialPosition,
        drag.translation,
        viewportSize,
      );
      if (speed === 0) {
        return;
      }
      const position = { x: 0, y: 0 };
      position[axisName] = clamp(
        axis.offset.get() + speed * timeSincePreviousFrame,
        0,
        Math.max(0, axis.contentSize - viewportSize),
      );
      scrollTo(axis.ref, position.x, position.y, false);
    },
    [activeDrag, axis, axisName],
  );
  useFrameCallback(scrollFrame);
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { VisitBlock } from '../../../domain/schedule/dayLayout';
import { colors, radii } from '../../../theme';
import { MAX_TAP_DURATION_MS, VisitTile } from '../VisitTile';
import {
  getDragTarget,
  isSameTarget,
  type DragAxis,
  type DragState,
  type DragTarget,
} from './dragState';
import { getTileVariant, TIMELINE_PADDING } from './layout';

const LONG_PRESS_DURATION_MS = MAX_TAP_DURATION_MS + 50;

function createDragAxis(
  contentPosition: number,
  scrollOffset: number,
): DragAxis {
  'worklet';
  return {
    initialPosition: contentPosition - scrollOffset,
    initialScrollOffset: scrollOffset,
    translation: 0,
  };
}

interface Props {
  block: VisitBlock;
  columnIndex: number;
  state: DragState;
  isDragged: boolean;
  /** Called only when a completed drag has changed the position. */
  onDrop(target: DragTarget): void;
}

export function DraggableVisit({
  block,
  columnIndex,
  state,
  isDragged,
  onDrop,
}: Props): ReactElement {
  const { activeDrag, scroll, scale } = state;
  const { visit, startMinute, laneIndex, laneCount } = block;
  const origin = { visitId: visit.id, columnIndex, startMinute };
  const left = (columnIndex + laneIndex / laneCount) * scale.columnWidth;
  const top = TIMELINE_PADDING + startMinute * scale.minuteHeight;

  const gesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    maxPointers: 1,
    onActivate: event => {
      'worklet';
      activeDrag.set({
        origin,
        x: createDragAxis(left + event.x, scroll.x.offset.get()),
        y: createDragAxis(top + event.y, scroll.y.offset.get()),
      });
    },
    onUpdate: event => {
      'worklet';
      const drag = activeDrag.get();
      if (drag?.origin.visitId === origin.visitId) {
        activeDrag.set({
          ...drag,
          x: { ...drag.x, translation: event.translationX },
          y: { ...drag.y, translation: event.translationY },
        });
      }
    },
    onDeactivate: event => {
      'worklet';
      const target = getDragTarget(state);
      // A second finger on another visit takes the drag over.
      if (target?.visitId !== origin.visitId) {
        return;
      }
      activeDrag.set(null);
      if (!event.canceled && !isSameTarget(target, origin)) {
        scheduleOnRN(onDrop, target);
      }
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.fill, isDragged && styles.gap]}>
        <View style={[styles.fill, isDragged && styles.hidden]}>
          <VisitTile
            visit={visit}
            variant={getTileVariant(block, scale)}
            isDraggable
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gap: {
    borderRadius: radii.badge,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  hidden: { opacity: 0 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Visit } from '../../../api/schema.generated';
import { colors, radii, shadows, spacing } from '../../../theme';
import { VisitCaption } from '../VisitCaption';
import type { DragState, DragTarget } from './dragState';
import { useEdgeScrolling } from './useEdgeScrolling';

/** The share of the column's width that leaves the visits underneath visible. */
const INSET_RATIO = 0.08;

interface Props {
  /** The visit as it would be after the drop. */
  movedVisit: Visit;
  target: DerivedValue<DragTarget | null>;
  state: DragState;
}

/** The lifted visit. While mounted, it follows `target` and scrolls the timeline at its edges. */
export function DragPreview({
  movedVisit,
  target,
  state,
}: Props): ReactElement {
  const { minuteHeight, columnWidth } = state.scale;
  useEdgeScrolling('x', state);
  useEdgeScrolling('y', state);
  const positionStyle = useAnimatedStyle(() => {
    const position = target.get();
    return {
      opacity: position ? 1 : 0,
      transform: [
        { translateX: (position?.columnIndex ?? 0) * columnWidth },
        { translateY: (position?.startMinute ?? 0) * minuteHeight },
      ],
    };
  });
  return (
    <Animated.View
      testID="drag-preview"
      style={[
        styles.preview,
        {
          left: INSET_RATIO * columnWidth,
          width: (1 - INSET_RATIO) * columnWidth,
          minHeight: movedVisit.durationMin * minuteHeight,
        },
        positionStyle,
      ]}
    >
      <VisitCaption visit={{ ...movedVisit, status: 'planned' }} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    top: 0,
    borderRadius: radii.badge,
    borderWidth: spacing.xxs,
    borderColor: colors.info,
    backgroundColor: colors.infoTint,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});

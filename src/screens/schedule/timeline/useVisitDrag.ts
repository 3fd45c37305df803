import { useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getDragTarget,
  isSameTarget,
  type ActiveDrag,
  type DragState,
  type DragTarget,
} from './dragState';

interface VisitDrag {
  state: DragState;
  target: DerivedValue<DragTarget | null>;
  /** `target` as React last received it: it changes once per snap, not once per frame. */
  renderedTarget: DragTarget | null;
}

export function useVisitDrag(
  geometry: Omit<DragState, 'activeDrag'>,
): VisitDrag {
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const state = { ...geometry, activeDrag };
  const target = useDerivedValue(() => getDragTarget(state));
  const [renderedTarget, setRenderedTarget] = useState<DragTarget | null>(null);
  useAnimatedReaction(
    () => target.get(),
    (current, previous) => {
      if (!isSameTarget(current, previous)) {
        scheduleOnRN(setRenderedTarget, current);
      }
    },
  );
  return { state, target, renderedTarget };
}

import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme';

const MAX_SCALE = 6;
const ZOOM_FACTOR = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;

interface Props {
  uri: string;
  /** The accessibility label. */
  label: string;
}

/** Zooms by pinch, double tap or buttons, and pans while zoomed. */
export function ZoomableImage({ uri, label }: Props): ReactElement {
  const { t } = useTranslation();
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  /** The point of the unscaled image, from its center, that is shown at the frame's center. */
  const focus = useSharedValue({ x: 0, y: 0 });

  function clampFocus(x: number, y: number): { x: number; y: number } {
    'worklet';
    const { width, height } = size.get();
    const margin = (1 - 1 / scale.get()) / 2;
    return {
      x: clamp(x, -width * margin, width * margin),
      y: clamp(y, -height * margin, height * margin),
    };
  }

  function animateScale(factor: number): void {
    'worklet';
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      const { x, y } = focus.get();
      focus.set(
        clampFocus(
          x - event.changeX / scale.get(),
          y - event.changeY / scale.get(),
        ),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: event => {
      'worklet';
      if (scale.get() > 1) {
        animateScale(1 / MAX_SCALE);
        return;
      }
      const { width, height } = size.get();
      focus.set({ x: event.x - width / 2, y: event.y - height / 2 });
      animateScale(ZOOM_FACTOR);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = focus.get();
    const visibleFocus = clampFocus(x, y);
    return {
      transform: [
        { scale: scale.get() },
        { translateX: -visibleFocus.x },
        { translateY: -visibleFocus.y },
      ],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            size.set({ width: layout.width, height: layout.height })
          }
          style={styles.fill}
        >
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon={ZoomOut}
          label={t('editor.photos.zoomOut')}
          onPress={() => animateScale(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('editor.photos.zoomIn')}
          onPress={() => animateScale(ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.md,
  },
});

import { useWindowDimensions, type ViewStyle } from 'react-native';

import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 140;
/** How far ahead a release is projected at its velocity. */
const FLING_SECONDS = 0.2;

interface PhotoGestureOptions {
  index: number;
  photoCount: number;
  /** Of the current photo, once it has loaded. */
  aspectRatio: number | undefined;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}

interface PhotoGestures {
  gesture: ComposedGesture;
  /** The index in view, fractional during a swipe. */
  position: SharedValue<number>;
  zoomStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
  showPhoto(index: number): void;
}

/** Pinch and double-tap zoom. A drag pans a zoomed photo; otherwise it pages or dismisses. */
export function usePhotoGestures({
  index,
  photoCount,
  aspectRatio,
  onIndexChange,
  onDismiss,
}: PhotoGestureOptions): PhotoGestures {
  const { width, height } = useWindowDimensions();
  const pageWidth = useTheme().isRtl ? -width : width;
  const photoWidth = aspectRatio ? Math.min(width, height * aspectRatio) : width;
  const photoHeight = aspectRatio ? photoWidth / aspectRatio : height;
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragMode = useSharedValue<'undecided' | 'pan' | 'page' | 'dismiss'>('undecided');

  function getOffsetLimits(targetScale: number): { x: number; y: number } {
    'worklet';
    return {
      x: Math.max(0, (photoWidth * targetScale - width) / 2),
      y: Math.max(0, (photoHeight * targetScale - height) / 2),
    };
  }

  function animateZoom(targetScale: number, x: number, y: number): void {
    'worklet';
    const limits = getOffsetLimits(targetScale);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(x, -limits.x, limits.x)));
    offsetY.set(withTiming(clamp(y, -limits.y, limits.y)));
  }

  function showPhoto(targetIndex: number): void {
    'worklet';
    const nextIndex = clamp(targetIndex, 0, photoCount - 1);
    animateZoom(1, 0, 0);
    position.set(withTiming(nextIndex));
    scheduleOnRN(onIndexChange, nextIndex);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      // The point between the fingers stays in place.
      offsetX.set(offsetX.get() * factor + (focalX - width / 2) * (1 - factor));
      offsetY.set(offsetY.get() * factor + (focalY - height / 2) * (1 - factor));
      scale.set(scale.get() * factor);
    })
    .onEnd(() => animateZoom(scale.get(), offsetX.get(), offsetY.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateZoom(
        targetScale,
        (x - width / 2) * (1 - targetScale),
        (y - height / 2) * (1 - targetScale),
      );
    });

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onStart(() => dragMode.set(scale.get() > 1 ? 'pan' : 'undecided'))
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (dragMode.get() === 'undecided' && (translationX !== 0 || translationY !== 0)) {
        dragMode.set(Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'dismiss');
      }
      if (dragMode.get() === 'pan') {
        const limits = getOffsetLimits(scale.get());
        offsetX.set(clamp(offsetX.get() + changeX, -limits.x, limits.x));
        offsetY.set(clamp(offsetY.get() + changeY, -limits.y, limits.y));
      } else if (dragMode.get() === 'page') {
        position.set(clamp(index - translationX / pageWidth, -0.15, photoCount - 0.85));
      } else {
        offsetY.set(translationY);
      }
    })
    .onEnd(({ translationY, velocityX, velocityY }) => {
      if (dragMode.get() === 'pan') {
        const limits = getOffsetLimits(scale.get());
        offsetX.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }));
        offsetY.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }));
      } else if (dragMode.get() === 'page') {
        const projectedIndex = Math.round(position.get() - (velocityX * FLING_SECONDS) / pageWidth);
        showPhoto(clamp(projectedIndex, index - 1, index + 1));
      } else if (Math.abs(translationY + velocityY * FLING_SECONDS) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0));
      }
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity:
      dragMode.get() === 'dismiss' && scale.get() === 1 ? 1 - Math.abs(offsetY.get()) / height : 1,
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    position,
    zoomStyle,
    backdropStyle,
    showPhoto,
  };
}

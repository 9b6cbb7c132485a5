import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Photo } from '../../components/Photo';

const TAP_SCALE = 2.5;
const MAX_SCALE = 5;
/** The photo is laid out this much larger and scaled down, so that a sharper copy is loaded. */
const OVERSAMPLE = 2;

/**
 * Pinch or double-tap to zoom, and drag to look around.
 * @param {{
 *   url: string, label: string, width: number, height: number,
 *   isZoomed: boolean, onZoomChange: (isZoomed: boolean) => void,
 * }} props
 */
export function ZoomablePhoto({ url, label, width, height, isZoomed, onZoomChange }) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      x.set(withTiming(0));
      y.set(withTiming(0));
    } else if (scale.get() === 1) {
      scale.set(withTiming(TAP_SCALE));
    }
  }, [isZoomed, scale, x, y]);

  /** @type {(byX: number, byY: number) => void} */
  const slide = (byX, byY) => {
    'worklet';
    const overhang = (scale.get() - 1) / 2;
    x.set(clamp(x.get() + byX, -width * overhang, width * overhang));
    y.set(clamp(y.get() + byY, -height * overhang, height * overhang));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      slide(0, 0);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => slide(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => scheduleOnRN(onZoomChange, !isZoomed));

  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() / OVERSAMPLE },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={[styles.window, { width, height }]}>
        <Animated.View style={[styles.photo, transform]}>
          <Photo
            url={url}
            label={label}
            width={width * OVERSAMPLE}
            height={height * OVERSAMPLE}
            fit="contain"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { pointerEvents: 'none' },
});

import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

const MOST_ZOOM = 6;
const TAP_ZOOM = 2.5;
const TAP_SLIP = 20;

/** How far content may be moved in its frame. Content smaller than the frame stays centred. */
function reach(frame: number, content: number): [number, number] {
  'worklet';
  const spare = frame - content;
  return spare > 0 ? [spare / 2, spare / 2] : [spare, 0];
}

/** Pinching, dragging and double-tapping of content that is as wide as its frame. */
export function useZoom() {
  const frame = useSharedValue({ width: 0, height: 0 });
  const contentHeight = useSharedValue(0);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const limits = (zoom: number) => {
    'worklet';
    const { width, height } = frame.get();
    return { across: reach(width, width * zoom), down: reach(height, contentHeight.get() * zoom) };
  };

  const within = (left: number, top: number, zoom: number) => {
    'worklet';
    const { across, down } = limits(zoom);
    return { left: clamp(left, across[0], across[1]), top: clamp(top, down[0], down[1]) };
  };

  /** Keeps the point under the fingers where it is. */
  const zoomAt = (atX: number, atY: number, factor: number, smoothly: boolean) => {
    'worklet';
    const from = within(x.get(), y.get(), scale.get());
    const zoom = clamp(scale.get() * factor, 1, MOST_ZOOM);
    const growth = zoom / scale.get();
    const to = within(atX - (atX - from.left) * growth, atY - (atY - from.top) * growth, zoom);
    scale.set(smoothly ? withTiming(zoom) : zoom);
    x.set(smoothly ? withTiming(to.left) : to.left);
    y.set(smoothly ? withTiming(to.top) : to.top);
  };

  const drag = Gesture.Pan()
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onChange(({ changeX, changeY }) => {
      const { left, top } = within(x.get() + changeX, y.get() + changeY, scale.get());
      x.set(left);
      y.set(top);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { across, down } = limits(scale.get());
      x.set(withDecay({ velocity: velocityX, clamp: across }));
      y.set(withDecay({ velocity: velocityY, clamp: down }));
    });
  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) =>
    zoomAt(focalX, focalY, scaleChange, false),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLIP)
    .onEnd((tap) => zoomAt(tap.x, tap.y, scale.get() > 1 ? 0 : TAP_ZOOM, true));

  const contentStyle = useAnimatedStyle(() => {
    const [highest, lowest] = reach(frame.get().height, contentHeight.get() * scale.get());
    const translateY = clamp(y.get(), highest, lowest);
    return { transform: [{ translateX: x.get() }, { translateY }, { scale: scale.get() }] };
  });

  return {
    gesture: Gesture.Simultaneous(drag, pinch, doubleTap),
    contentStyle,
    zoomBy: (factor: number) => zoomAt(frame.get().width / 2, frame.get().height / 2, factor, true),
    onFrameLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      frame.set({ width: layout.width, height: layout.height }),
    onContentLayout: (event: LayoutChangeEvent) =>
      contentHeight.set(event.nativeEvent.layout.height),
  };
}

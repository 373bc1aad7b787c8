// The viewer's gestures: pinch, double tap, drag while zoomed in, and otherwise a swipe to close.
import type { Dimensions } from '@hereabouts/common';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../geometry';

const TAP_ZOOM = 2.5;
const CLOSING_DISTANCE = 120;
// How many seconds of a flick's speed count as distance.
const FLICK_CARRY = 0.1;

/** `shown` is the picture's size at rest, in the middle of `room`. */
export function useZoom(room: Dimensions, shown: Dimensions, onClose: () => void) {
  const [zoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pinched = useSharedValue(false);

  // One tap makes a panorama as tall as the screen, and a long screenshot as wide.
  const tapZoom = Math.max(TAP_ZOOM, room.width / shown.width, room.height / shown.height);

  function slack(zoom: number): Point {
    'worklet';
    return {
      x: Math.max(0, (shown.width * zoom - room.width) / 2),
      y: Math.max(0, (shown.height * zoom - room.height) / 2),
    };
  }

  /** The offset at `zoom` that keeps the same part of the picture under `focus`. */
  function offsetAround(focus: Point, zoom: number): Point {
    'worklet';
    const growth = zoom / scale.get();
    const fromCentre = { x: focus.x - room.width / 2, y: focus.y - room.height / 2 };
    return {
      x: fromCentre.x - (fromCentre.x - x.get()) * growth,
      y: fromCentre.y - (fromCentre.y - y.get()) * growth,
    };
  }

  function settle(zoom: number, offset: Point) {
    'worklet';
    const most = slack(zoom);
    scale.set(withTiming(zoom));
    x.set(withTiming(clamp(offset.x, -most.x, most.x)));
    y.set(withTiming(clamp(offset.y, -most.y, most.y)));
    scheduleOnRN(setZoomed, zoom > 1);
  }

  function toggleAround(focus: Point) {
    'worklet';
    const zoom = zoomed ? 1 : tapZoom;
    settle(zoom, offsetAround(focus, zoom));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = clamp(scale.get() * scaleChange, 0.5, 2 * tapZoom);
      const offset = offsetAround({ x: focalX, y: focalY }, zoom);
      pinched.set(true);
      scale.set(zoom);
      x.set(offset.x);
      y.set(offset.y);
    })
    .onEnd(() => settle(Math.max(1, scale.get()), { x: x.get(), y: y.get() }));

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => pinched.set(false))
    .onChange(({ changeX, changeY }) => {
      const most = zoomed && !pinched.get() ? slack(scale.get()) : { x: Infinity, y: Infinity };
      x.set(clamp(x.get() + changeX, -most.x, most.x));
      y.set(clamp(y.get() + changeY, -most.y, most.y));
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (pinched.get()) {
        settle(Math.max(1, scale.get()), { x: x.get(), y: y.get() });
      } else if (zoomed) {
        const most = slack(scale.get());
        x.set(withDecay({ velocity: velocityX, clamp: [-most.x, most.x] }));
        y.set(withDecay({ velocity: velocityY, clamp: [-most.y, most.y] }));
      } else if (Math.abs(y.get() + velocityY * FLICK_CARRY) > CLOSING_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        settle(1, { x: 0, y: 0 });
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((tap) => toggleAround(tap));

  return {
    zoomed,
    toggle: () => toggleAround({ x: room.width / 2, y: room.height / 2 }),
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    style: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
  };
}

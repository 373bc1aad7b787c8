// Moves the blank grid's camera: by drag, fling, pinch and flight.
import { SECOND, wrapLongitude } from '@hereabouts/common';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera, MapSurfaceProps } from '../../../services/mapSurface';
import { latitudeOf, northingOf, scaleOf, zoomOf } from '../grid/projection';

const POLE = northingOf(90);
const FLIGHT = { duration: 400, easing: Easing.out(Easing.cubic) };
// Not `withDecay`: it stops below one unit a second, and our units are whole degrees.
const GLIDE = { ...FLIGHT, duration: 700 };
// A cubic ease-out starts at three times its mean speed, so a glide starts at the finger's.
const GLIDE_REACH = GLIDE.duration / SECOND / 3;
const SLOWEST_FLING = 200;
const RESTING_MS = 70;

// A gesture's events carry no time of their own.
function timeOfEvent(): number {
  'worklet';
  return Date.now();
}

export function useGlidingCamera({
  camera,
  size,
  zoomLimits,
}: Pick<MapSurfaceProps, 'camera' | 'size' | 'zoomLimits'>) {
  const reducedMotion = useReducedMotion();
  const start = camera.getState();
  const lon = useSharedValue(start.lon);
  const northing = useSharedValue(northingOf(start.lat));
  // Degrees to a point. Easing this, and not the zoom, keeps a flight's destination in sight.
  const grain = useSharedValue(1 / scaleOf(start.zoom));
  const movedAt = useSharedValue(0);
  const gliding = useSharedValue(false);
  const caughtGlide = useSharedValue(false);
  const finest = 1 / scaleOf(zoomLimits.max);
  const coarsest = 1 / scaleOf(zoomLimits.min);

  const report = (now: { lon: number; northing: number; grain: number }) =>
    camera.setState({
      lon: now.lon,
      lat: clamp(latitudeOf(now.northing), -90, 90),
      zoom: zoomOf(1 / now.grain),
    });
  useAnimatedReaction(
    () => ({ lon: lon.get(), northing: northing.get(), grain: grain.get() }),
    (now, last) => {
      const still =
        now.lon === last?.lon && now.northing === last.northing && now.grain === last.grain;
      if (!still) scheduleOnRN(report, now);
    },
  );

  // Setting a value also ends its animation.
  const shift = (east: number, north: number) => {
    'worklet';
    lon.set(lon.get() + east);
    northing.set(clamp(northing.get() + north, -POLE, POLE));
  };

  /** Whatever is at that point of the screen stays there. */
  const zoomAbout = (x: number, y: number, factor: number) => {
    'worklet';
    const next = clamp(grain.get() / factor, finest, coarsest);
    const gain = grain.get() - next;
    shift((x - size.width / 2) * gain, (size.height / 2 - y) * gain);
    grain.set(next);
  };

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => {
      caughtGlide.set(gliding.get());
      if (gliding.get()) shift(0, 0);
    })
    .onStart(() => cancelAnimation(grain))
    .onChange(({ changeX, changeY }) => {
      movedAt.set(timeOfEvent());
      shift(-changeX * grain.get(), changeY * grain.get());
    })
    .onEnd(({ velocityX, velocityY }) => {
      // In a browser, a finger that has come to rest is still reported with its last speed.
      const rested = timeOfEvent() - movedAt.get() > RESTING_MS;
      if (reducedMotion || rested || Math.hypot(velocityX, velocityY) < SLOWEST_FLING) return;
      gliding.set(true);
      const reach = GLIDE_REACH * grain.get();
      lon.set(withTiming(lon.get() - velocityX * reach, GLIDE, () => gliding.set(false)));
      northing.set(withTiming(clamp(northing.get() + velocityY * reach, -POLE, POLE), GLIDE));
    });

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) =>
    zoomAbout(focalX, focalY, scaleChange),
  );

  function flyTo(destination: Camera) {
    const from = camera.getState().lon;
    lon.set(withTiming(from + wrapLongitude(destination.lon - from), FLIGHT));
    northing.set(withTiming(northingOf(destination.lat), FLIGHT));
    grain.set(withTiming(1 / scaleOf(destination.zoom), FLIGHT));
  }

  return { moves: Gesture.Simultaneous(drag, pinch), caughtGlide, zoomAbout, flyTo };
}

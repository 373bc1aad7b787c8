// Fades in a message that is newer than any drawn before, and never a row that is merely recycled.
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE = { duration: 180 };

const ClaimArrival = createContext<(seq: number) => boolean>(() => false);

function arrivalsAfter(newest: number) {
  return (seq: number) => {
    const arrived = seq > newest;
    newest = Math.max(newest, seq);
    return arrived;
  };
}

/** `after` counts as it is at mount. */
export function Arrivals({ after, children }: { after: number; children: ReactNode }) {
  const [claim] = useState(() => arrivalsAfter(after));
  return <ClaimArrival value={claim}>{children}</ClaimArrival>;
}

/** A row that was on screen in another form, as an own message is while unsent, passes no `seq`. */
export function Arrival({ seq = 0, children }: { seq?: number; children: ReactNode }) {
  const claim = use(ClaimArrival);
  const opacity = useSharedValue(1);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useLayoutEffect(() => {
    if (!claim(seq)) return;
    opacity.set(0.2);
    opacity.set(withTiming(1, FADE));
  }, [claim, opacity, seq]);

  return <Animated.View style={fading}>{children}</Animated.View>;
}

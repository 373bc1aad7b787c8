// In a browser an `entering` animation starts hidden, and a field inside could not take the focus.
import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** A style that is transparent until `ready`. */
export function useFadeIn(ready = true) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (ready) opacity.set(withTiming(1, { duration: 120 }));
  }, [opacity, ready]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../../../theme/ThemeContext';

const HIGHLIGHT_DURATION_MS = 700;
const PEAK_OPACITY = 0.7;

/** Tints its parent green or red when `price` rises or falls, then fades out. */
export function PriceHighlight({ price }: { price: number }): ReactElement {
  const { positiveSurface, negativeSurface } = useColors();
  const previousPriceRef = useRef(price);
  // The sign is the direction of the change and the magnitude is the opacity.
  const intensity = useSharedValue(0);

  useEffect(() => {
    const direction = Math.sign(price - previousPriceRef.current);
    previousPriceRef.current = price;
    if (direction === 0) return;
    intensity.set(
      withSequence(
        withTiming(direction * PEAK_OPACITY, { duration: 0 }),
        withTiming(0, { duration: HIGHLIGHT_DURATION_MS }),
      ),
    );
  }, [intensity, price]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(intensity.get()),
    backgroundColor: intensity.get() < 0 ? negativeSurface : positiveSurface,
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]} />;
}

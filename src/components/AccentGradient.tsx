import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme/ThemeContext';

/** Fills its parent, which must clip it with `overflow: 'hidden'`. */
export function AccentGradient(): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.accentGradientStart, colors.accentGradientEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

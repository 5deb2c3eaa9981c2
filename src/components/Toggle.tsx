import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

export interface BooleanControlProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A switch. `label` is its accessible name; the surrounding row shows the visible text. */
export function Toggle({ label, isChecked, onChange }: BooleanControlProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.iconOnAccent },
}));

import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { playSelectionHaptic } from './haptics';

const SELECTION_ROLES: PressableProps['role'][] = ['radio', 'checkbox', 'switch', 'tab'];

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a role, pressed feedback, and a haptic for selection roles. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    if (SELECTION_ROLES.includes(role)) playSelectionHaptic();
    onPress?.();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { layout, MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `floating` is for a button above a map or a photo. */
  variant?: 'filled' | 'floating';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'filled',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.center, styles.target]}
    >
      <View style={[layout.center, styles[variant]]}>
        <Icon name={icon} color={isDisabled ? 'borderStrong' : color} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  filled: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  floating: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.shadowStrong}`,
  },
}));

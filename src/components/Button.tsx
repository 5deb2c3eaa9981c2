import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TONES } from '../theme/colors';
import { layout, MIN_TOUCH_SIZE, RADIUS, useIsCompact } from '../theme/layout';
import { useColors } from '../theme/ThemeContext';
import { AccentGradient } from './AccentGradient';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accentGradientStart' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  destructive: TONES.negative,
} as const;

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'medium';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  // Medium buttons stand side by side, and their labels matter more than their icons.
  const isIconHidden = useIsCompact() && size === 'medium';
  const { foreground, background } = isDisabled ? TONES.neutral : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {variant === 'primary' && !isDisabled && <AccentGradient />}
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && !isIconHidden && <Icon name={icon} size={17} color={foreground} />}
      <AppText
        variant={size === 'large' ? 'price' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingVertical: 6,
    overflow: 'hidden',
  },
  large: { minHeight: 52, paddingHorizontal: 20, borderRadius: 14 },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10, borderRadius: RADIUS.control },
});

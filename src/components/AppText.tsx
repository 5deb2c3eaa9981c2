import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Keeps the text on one line by reducing its size. For figures, which must not be cut. */
  shrinksToFit?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  shrinksToFit = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(shrinksToFit && {
        numberOfLines: 1,
        adjustsFontSizeToFit: true,
        maxFontSizeMultiplier: 1.3,
      })}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { layout, MIN_TOUCH_SIZE } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  trailingIcon?: IconName;
}

export function TextButton({
  label,
  onPress,
  color = 'accentText',
  trailingIcon,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppText variant="labelStrong" color={color} style={layout.shrink}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
});

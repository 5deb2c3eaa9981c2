import type { ReactElement } from 'react';

import { layout, MIN_TOUCH_SIZE } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { BooleanControlProps } from './Toggle';
import { Touchable } from './Touchable';

export function Checkbox({ label, isChecked, onChange }: BooleanControlProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[layout.row, { minHeight: MIN_TOUCH_SIZE }]}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'accent' : 'borderStrong'}
      />
      <AppText style={layout.fill}>{label}</AppText>
    </Touchable>
  );
}

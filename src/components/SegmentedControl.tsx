import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout, MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { AccentGradient } from './AccentGradient';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value extends string> {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[layout.center, styles.segment]}
          >
            {isSelected && <AccentGradient />}
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'onAccent' : 'textSecondary'}
              shrinksToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { flexDirection: 'row', gap: 8 },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { layout, RADIUS } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { SingleChoiceProps } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value extends string> extends SingleChoiceProps<Value> {
  title: string;
  onClose: () => void;
}

interface OptionRowProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** `children` replace the visible `label`, which remains the accessible name. */
export function OptionRow({ label, isSelected, onPress, children }: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[layout.listRow, styles.row, isSelected && styles.selectedRow]}
    >
      {children ?? (
        <AppText variant="price" style={layout.fill}>
          {label}
        </AppText>
      )}
      {isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
    </Touchable>
  );
}

export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function handleSelect(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(({ value, label }) => (
          <OptionRow
            key={value}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => handleSelect(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 52, borderRadius: RADIUS.control },
  selectedRow: { backgroundColor: colors.accentSurface },
}));

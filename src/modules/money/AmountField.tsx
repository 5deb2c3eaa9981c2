import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { useLanguage } from '../../i18n/useLanguage';
import { layout, useIsCompact } from '../../theme/layout';
import { useNumberFormat } from './numberFormat';
import { parseAmount } from './parseAmount';
import { useNumberInput } from './useNumberInput';

// The longest amount that fits beside an instrument pill at the display size.
const MAX_DISPLAY_LENGTH = 8;

interface AmountFieldProps extends PropsWithChildren {
  label: string;
  amount: number | null;
  onChange: (amount: number | null) => void;
  errorMessage?: string;
  formatValue?: (amount: number) => string;
}

/** A large numeric input. `children` appear beside it and name its unit. */
export function AmountField({
  label,
  amount,
  onChange,
  errorMessage,
  formatValue,
  children,
}: AmountFieldProps): ReactElement {
  const language = useLanguage();
  const { formatAmount } = useNumberFormat();
  const isCompact = useIsCompact();
  const inputProps = useNumberInput({
    value: amount,
    onChange,
    parseText: (text) => parseAmount(text, language),
    formatValue: formatValue ?? formatAmount,
  });
  const isLong = (inputProps.value?.length ?? 0) > MAX_DISPLAY_LENGTH;
  return (
    <View>
      <View style={layout.splitRow}>
        <View style={[styles.inputColumn, isLong && isCompact && styles.fullWidth]}>
          <Caption>{label}</Caption>
          <AppTextInput
            {...inputProps}
            aria-label={label}
            placeholder="0"
            maxFontSizeMultiplier={1.3}
            variant={isLong || isCompact ? 'title' : 'display'}
          />
        </View>
        {children}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

interface AmountPresetsProps {
  presets: number[];
  amount: number | null;
  onSelect: (amount: number) => void;
}

export function AmountPresets({ presets, amount, onSelect }: AmountPresetsProps): ReactElement {
  const { formatAmount } = useNumberFormat();
  return (
    <ChipGroup>
      {presets.map((preset) => (
        <Chip
          key={preset}
          isNarrow
          label={formatAmount(preset)}
          isSelected={preset === amount}
          onPress={() => onSelect(preset)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  inputColumn: { flexGrow: 1, flexBasis: 120 },
  fullWidth: { flexBasis: '100%' },
});

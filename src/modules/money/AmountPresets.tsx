import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '../../components/Chip';
import { useNumberFormat } from './numberFormat';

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

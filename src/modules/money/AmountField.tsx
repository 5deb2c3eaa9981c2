import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Caption } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { FieldError } from '../../components/FieldError';
import { useLanguage } from '../../i18n/useLanguage';
import { layout, useIsCompact } from '../../theme/layout';
import { TYPOGRAPHY } from '../../theme/typography';
import { useNumberFormat } from './numberFormat';
import { parseAmount } from './parseAmount';
import { useNumberInput } from './useNumberInput';

// The longest amount that fits beside an instrument pill at the display size.
const MAX_DISPLAY_LENGTH = 8;
const MAX_AMOUNT_FONT_SCALE = 1.3;
const DIGIT_WIDTH_EM = 0.6;
const MIN_INPUT_WIDTH = 64;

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
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const inputProps = useNumberInput({
    value: amount,
    onChange,
    parseText: (text) => parseAmount(text, language),
    formatValue: formatValue ?? formatAmount,
  });
  const textLength = inputProps.value?.length ?? 0;
  const variant = textLength > MAX_DISPLAY_LENGTH || isCompact ? 'title' : 'display';
  // Claiming the text's width moves `children` to the next line rather than cutting the amount.
  const textWidth =
    textLength *
    TYPOGRAPHY[variant].fontSize *
    DIGIT_WIDTH_EM *
    Math.min(fontScale, MAX_AMOUNT_FONT_SCALE);
  return (
    <View>
      <View style={layout.splitRow}>
        <View style={{ flexGrow: 1, flexBasis: Math.max(MIN_INPUT_WIDTH, textWidth) }}>
          <Caption>{label}</Caption>
          <AppTextInput
            {...inputProps}
            aria-label={label}
            placeholder="–"
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
            variant={variant}
          />
        </View>
        <View style={[layout.tightRow, layout.shrink]}>{children}</View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

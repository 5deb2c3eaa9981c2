import type { ReactElement } from 'react';
import { type Mask, useMaskedInputProps } from 'react-native-mask-input';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';

interface MaskedInputProps extends AppTextInputProps {
  mask: Mask;
}

/** A digits-only input that inserts the separators of `mask` as the user types. */
export function MaskedInput({
  mask,
  value,
  onChangeText,
  ...inputProps
}: MaskedInputProps): ReactElement {
  const maskedProps = useMaskedInputProps({
    mask,
    value,
    onChangeText: (maskedText) => onChangeText?.(maskedText),
  });
  return (
    <AppTextInput
      inputMode="numeric"
      {...inputProps}
      value={maskedProps.value}
      onChangeText={maskedProps.onChangeText}
    />
  );
}

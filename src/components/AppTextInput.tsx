import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/layout';
import { ColorSchemeContext, useColors } from '../theme/ThemeContext';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../theme/typography';
import { IsInSheetContext } from './Sheet';

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
}

/** A bare input in the app's typeface and colours. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentGradientEnd}
      keyboardAppearance={colorScheme}
      // iOS number pads have no return key; these two props add a toolbar that dismisses them.
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      {...inputProps}
      style={[TYPOGRAPHY[variant], styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0 } });

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { Caption } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  errorMessage?: string;
}

/** A label, a filled box around the input in `children`, and the error beneath it. */
export function FieldFrame({ label, errorMessage, children }: FieldFrameProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Caption variant="label">{label}</Caption>
      <View style={[styles.box, errorMessage !== undefined && styles.invalidBox]}>{children}</View>
      <FieldError message={errorMessage} />
    </View>
  );
}

export type TextFieldProps = AppTextInputProps & Omit<FieldFrameProps, 'children'>;

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <AppTextInput aria-label={label} {...inputProps} />
    </FieldFrame>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 4 },
  box: {
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  invalidBox: { borderColor: colors.negative, backgroundColor: colors.negativeSurface },
}));

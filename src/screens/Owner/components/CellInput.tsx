import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '../../../components/AppTextInput';
import { useFieldStyles } from '../../../components/TextField';
import { useColors } from '../../../theme/ThemeContext';

// Two cells must fit side by side on a narrow phone.
const MAX_CELL_FONT_SCALE = 1.4;

interface CellInputProps extends AppTextInputProps {
  width: number;
  isInvalid?: boolean;
  isEdited?: boolean;
}

/** A short input inside a table row. */
export function CellInput({
  width,
  isInvalid = false,
  isEdited = false,
  ...inputProps
}: CellInputProps): ReactElement {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <AppTextInput
      {...inputProps}
      variant={inputProps.value ? 'labelStrong' : 'label'}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={[
        fieldStyles.box,
        {
          width: width * Math.min(fontScale, MAX_CELL_FONT_SCALE),
          paddingHorizontal: 0,
          textAlign: 'center',
        },
        isEdited && { borderColor: colors.accent },
        isInvalid && fieldStyles.invalidBox,
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { type TextInputProps, View } from 'react-native';

import { layout, RADIUS } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';

type SearchFieldProps = Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'placeholder' | 'autoFocus'
>;

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <View style={[layout.row, useStyles().field]}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppTextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={40}
        returnKeyType="search"
        style={layout.fill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PollOption } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useLanguage } from '../../../i18n/useLanguage';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { layout, RADIUS } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/ThemeContext';

interface PollOptionRowProps {
  option: PollOption;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PollOptionRow({
  option,
  isSelected,
  isDisabled,
  onPress,
}: PollOptionRowProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const { formatPercent } = useNumberFormat();
  const { percent } = option;
  const color = isSelected ? 'accentText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {percent !== null && (
        <View style={[styles.bar, isSelected && styles.selectedBar, { width: `${percent}%` }]} />
      )}
      <View style={[layout.row, styles.content]}>
        <View style={[layout.fill, layout.tightRow]}>
          <AppText variant="bodyStrong" color={color} style={layout.shrink}>
            {language === 'tr' ? option.labelTr : option.labelEn}
          </AppText>
          {isSelected && <Icon name="checkmark" size={16} color={color} />}
        </View>
        {percent !== null && (
          <AppText variant="bodyStrong" color={color}>
            {formatPercent(percent, 0)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  selectedOption: { borderColor: colors.accent },
  bar: { position: 'absolute', height: '100%', backgroundColor: colors.surfaceMuted },
  selectedBar: { backgroundColor: colors.accentSurface },
  content: { minHeight: 42, paddingHorizontal: 12, paddingVertical: 6 },
}));

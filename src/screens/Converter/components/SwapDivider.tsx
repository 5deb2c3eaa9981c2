import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccentGradient } from '../../../components/AccentGradient';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { layout, MIN_TOUCH_SIZE, RADIUS } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/ThemeContext';

export function SwapDivider({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={layout.row}>
      <View style={styles.rule} />
      <Touchable
        aria-label={t('converter.swap')}
        onPress={onPress}
        style={[layout.center, styles.button]}
      >
        <AccentGradient />
        <Icon name="swap-vertical" color="onAccent" />
      </Touchable>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
}));

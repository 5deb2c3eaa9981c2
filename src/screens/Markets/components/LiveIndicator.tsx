import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { selectConnectionStatus } from '../../../modules/connection/connectionSlice';
import { selectIsFeedDelayed } from '../../../modules/rates/ratesSlice';
import { useAppSelector } from '../../../store/hooks';
import { layout, RADIUS } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/ThemeContext';

export function LiveIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLive = useAppSelector(
    (state) => selectConnectionStatus(state) === 'online' && !selectIsFeedDelayed(state),
  );
  if (!isLive) return null;

  return (
    <View style={[layout.tightRow, styles.pill]}>
      <Icon name="ellipse" size={7} color="positive" />
      <AppText variant="captionStrong" color="positive" maxFontSizeMultiplier={1.2}>
        {t('connection.live')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    marginLeft: 3,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.positiveSurface,
  },
}));

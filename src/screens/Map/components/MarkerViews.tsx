import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { layout, RADIUS } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/ThemeContext';

interface PricePinProps {
  price: string;
  isFresh: boolean;
  isSelected: boolean;
}

export function PricePin({ price, isFresh, isSelected }: PricePinProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.fill, layout.center]}>
      <View style={[styles.pin, !isFresh && styles.stalePin, isSelected && styles.selectedPin]}>
        <AppText
          variant={isFresh ? 'labelStrong' : 'label'}
          color={isFresh ? 'text' : 'textSecondary'}
          allowFontScaling={false}
        >
          {price}
        </AppText>
      </View>
    </View>
  );
}

export function BestPin({ price }: { price: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.fill, layout.center]}>
      <View style={[layout.tightRow, styles.bestPin]}>
        <Icon name="star" size={14} color="onPositive" />
        <AppText variant="bodyStrong" color="onPositive" allowFontScaling={false}>
          {price}
        </AppText>
      </View>
      <View style={styles.stem} />
      <View style={styles.stemBase} />
    </View>
  );
}

export function ClusterBubble({ shopCount }: { shopCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.clusterHalo}>
      <View style={[layout.center, styles.cluster]}>
        <AppText variant="labelStrong" color="onAccent" allowFontScaling={false}>
          {shopCount}
        </AppText>
      </View>
    </View>
  );
}

export function PositionDot(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.positionHalo}>
      <View style={styles.position} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 4px ${colors.shadowStrong}`,
  },
  stalePin: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  selectedPin: { borderColor: colors.accent },
  bestPin: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.iconOnAccent,
    backgroundColor: colors.positive,
  },
  stem: { flex: 1, width: 2, backgroundColor: colors.positive },
  stemBase: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.positive },
  clusterHalo: {
    flex: 1,
    padding: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentHalo,
  },
  cluster: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.accentGradientEnd },
  positionHalo: {
    flex: 1,
    padding: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.userPosition}33`,
  },
  position: {
    flex: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.iconOnAccent,
    backgroundColor: colors.userPosition,
  },
}));

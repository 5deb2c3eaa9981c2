import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Caption } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layout, RADIUS } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';

interface RankBadgeProps {
  /** A rank or an initial. Without it, the badge shows the clock of a stale price. */
  label?: string | number;
  isBest?: boolean;
}

export function RankBadge({ label, isBest = false }: RankBadgeProps): ReactElement {
  const styles = useStyles();
  if (isBest) {
    return (
      <View style={[layout.center, styles.badge, styles.bestBadge]}>
        <Icon name="star" size={14} color="onPositive" />
      </View>
    );
  }
  return (
    <View style={[layout.center, styles.badge]}>
      {label ? (
        <Caption variant="captionStrong" allowFontScaling={false}>
          {label}
        </Caption>
      ) : (
        <Icon name="time-outline" size={15} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 30,
    height: 30,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  bestBadge: { backgroundColor: colors.positive },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '../theme/colors';
import { layout, RADIUS } from '../theme/layout';
import { useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[layout.tightRow, styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    justifyContent: 'center',
    minWidth: 60,
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: RADIUS.badge,
  },
});

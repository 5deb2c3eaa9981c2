import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '../theme/colors';
import { layout } from '../theme/layout';
import { useColors } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 32 }: IconTileProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size * 0.53} color={tone === 'accent' ? 'accent' : foreground} />
    </View>
  );
}

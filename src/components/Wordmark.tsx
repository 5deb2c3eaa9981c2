import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/layout';
import { AccentGradient } from './AccentGradient';
import { AppText } from './AppText';

export function Wordmark({ size = 26 }: { size?: number }): ReactElement {
  return (
    <View accessible role="heading" aria-label="Rayiç" style={[layout.row, { gap: size * 0.27 }]}>
      <View
        style={[
          layout.center,
          { width: size, height: size, borderRadius: size * 0.3, overflow: 'hidden' },
        ]}
      >
        <AccentGradient />
        <AppText
          variant="title"
          color="iconOnAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.62 }}
        >
          ₺
        </AppText>
      </View>
      <AppText variant="title" allowFontScaling={false} style={{ fontSize: size * 0.85 }}>
        rayiç
      </AppText>
    </View>
  );
}

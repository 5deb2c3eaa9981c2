import type { ReactElement } from 'react';

import { Caption } from '../../components/AppText';
import { SCREEN_GUTTER } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';

export function MapAttribution({ bottom }: { bottom: number }): ReactElement {
  return (
    <Caption allowFontScaling={false} style={[useStyles().attribution, { bottom }]}>
      © OpenStreetMap contributors · GeoNames
    </Caption>
  );
}

const useStyles = createThemedStyles((colors) => ({
  attribution: {
    position: 'absolute',
    right: SCREEN_GUTTER,
    paddingHorizontal: 5,
    borderRadius: 4,
    fontSize: 10,
    backgroundColor: colors.mapLand,
    pointerEvents: 'none',
  },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { layout } from '../theme/layout';
import { MAX_FONT_SCALE } from '../theme/typography';

const MIN_LEAD_WIDTH = 96;

/**
 * The flexible first part of a `layout.listRow`. Its minimum width grows with the font scale,
 * so that at large sizes the row's figures wrap below it instead of squeezing it.
 */
export function RowLead({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_LEAD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return <View style={[layout.row, { flexGrow: 1, flexShrink: 1, flexBasis }]}>{children}</View>;
}

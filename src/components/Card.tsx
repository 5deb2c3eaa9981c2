import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { GAP, RADIUS, SCREEN_GUTTER } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, styles.padded, style]} />;
}

/** A card of edge-to-edge rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {/* The negative margin moves the first row's divider out of the clipped area. */}
      <View style={styles.rows}>
        {Children.map(children, (row) => row && <View style={styles.divided}>{row}</View>)}
      </View>
    </View>
  );
}

interface GroupedRowProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One slice of a `RowGroup`, for a virtualised list that renders its rows separately. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slice,
        index === 0 && styles.firstSlice,
        index === rowCount - 1 && styles.lastSlice,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    overflow: 'hidden',
  },
  padded: { padding: SCREEN_GUTTER, gap: GAP },
  rows: { marginTop: -1 },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  slice: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  firstSlice: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));

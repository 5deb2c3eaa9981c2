import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';

/** Decorative: the text beside it must state the progress. `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 5, minWidth: 5, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));

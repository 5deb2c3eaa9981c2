import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, SCREEN_GUTTER } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { useBottomInset } from './useBottomInset';

/** Holds a screen's main action at the bottom edge, and above the keyboard while it is open. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: GAP,
    paddingTop: GAP,
    paddingHorizontal: SCREEN_GUTTER,
    backgroundColor: colors.background,
  },
}));

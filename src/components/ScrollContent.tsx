import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GAP, layout } from '../theme/layout';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

// Room between the focused field and the keyboard for the field's error and the footer.
const KEYBOARD_CLEARANCE = 130;

interface ScrollContentProps extends PropsWithChildren {
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a `Screen`. Keeps the focused field above the keyboard. */
export function ScrollContent({ footer, onRefresh, children }: ScrollContentProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={layout.fill}
        contentContainerStyle={[
          layout.gutter,
          layout.stack,
          { flexGrow: 1, paddingBottom: footer ? GAP : bottomInset },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

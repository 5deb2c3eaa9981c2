import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { GAP, layout } from '../theme/layout';
import { KeyboardAwareContainer } from './KeyboardAwareContainer';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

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
      <KeyboardAwareContainer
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
      </KeyboardAwareContainer>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

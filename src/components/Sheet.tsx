import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, layout, RADIUS, SCREEN_GUTTER } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useBackHandler } from './useBackHandler';

/** Tells text inputs to register with the enclosing sheet, which then moves above the keyboard. */
export const IsInSheetContext = createContext(false);

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** For content whose height changes while the user types, such as search results. */
  isFullHeight?: boolean;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useBackHandler(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    return () => {
      // A forced close. The library's own close on unmount is cancelled by the keyboard hiding.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  function handleDismiss(): void {
    // The closing animation after an unmount also reports a dismissal; the ref is null by then.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + GAP}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[layout.gutter, layout.stack, { paddingBottom: insets.bottom + SCREEN_GUTTER }]}
        >
          <View style={layout.row}>
            <AppText role="heading" variant="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export const useSheetStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.sheet,
    boxShadow: `0 -2px 16px ${colors.shadowStrong}`,
  },
  handle: { width: 36, backgroundColor: colors.borderStrong, opacity: 0.5 },
}));

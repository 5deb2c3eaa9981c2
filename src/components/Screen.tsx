import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, MIN_TOUCH_SIZE } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps extends PropsWithChildren {
  title?: ReactNode;
  /** Defaults to a back button. Pass `null` on a root screen. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

export function ScreenTitle({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText
      role="heading"
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={layout.shrink}
    >
      {children}
    </AppText>
  );
}

/** The background, the top safe area and a header with a centred title. */
export function Screen({
  title,
  leading = <BackButton />,
  trailing,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.side}>{leading}</View>
        {typeof title === 'string' ? <ScreenTitle>{title}</ScreenTitle> : title}
        <View style={[styles.side, layout.alignEnd]}>{trailing}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 56,
    paddingHorizontal: 11,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-start' },
}));

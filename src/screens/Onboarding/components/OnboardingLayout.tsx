import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { ScrollContent } from '../../../components/ScrollContent';
import { TextButton } from '../../../components/TextButton';
import { Wordmark } from '../../../components/Wordmark';
import { LANGUAGE_NAMES } from '../../../i18n/language';
import { useLanguage } from '../../../i18n/useLanguage';
import { LEGAL_DOCUMENTS } from '../../../modules/legal/LegalDocumentRows';
import { languageChanged } from '../../../modules/preferences/preferencesSlice';
import { useAppDispatch } from '../../../store/hooks';
import { layout, RADIUS } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/ThemeContext';

function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const otherLanguage = useLanguage() === 'tr' ? 'en' : 'tr';
  return (
    <View style={styles.links}>
      {LEGAL_DOCUMENTS.map((document) => (
        <TextButton
          key={document}
          color="textSecondary"
          label={t(`${document}.title`)}
          onPress={() => navigation.navigate('LegalDocument', { document })}
        />
      ))}
      <TextButton
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => dispatch(languageChanged(otherLanguage))}
      />
    </View>
  );
}

/** The wordmark over soft circles, then `children`, then the legal links and language switch. */
export function OnboardingLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.sideCircle]} />
      <ScrollContent>
        <View style={[layout.center, styles.hero]}>
          <Wordmark size={54} />
          <AppText color="textSecondary" align="center" style={styles.tagline}>
            {t('onboarding.tagline')}
          </AppText>
        </View>
        <View style={[layout.stack, layout.gutter]}>{children}</View>
        <LegalLinks />
      </ScrollContent>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    opacity: 0.12,
  },
  topCircle: { top: -70, right: -80, width: 240, height: 240 },
  sideCircle: { top: '38%', left: -90, width: 140, height: 140 },
  hero: { flexGrow: 1, gap: 16, paddingVertical: 32 },
  tagline: { maxWidth: 270, fontSize: 16 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
}));

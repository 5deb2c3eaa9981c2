import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { createI18n } from '../../i18n/createI18n';
import { useAppSelector } from '../../store/hooks';
import { ColorSchemeContext } from '../../theme/ThemeContext';

/** Applies the stored language and theme to `children`. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const language = useAppSelector((state) => state.preferences.language);
  const theme = useAppSelector((state) => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </I18nextProvider>
  );
}

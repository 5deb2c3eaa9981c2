import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useContext } from 'react';

import { ColorSchemeContext, useColors } from '../theme/ThemeContext';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const colors = useColors();
  const baseTheme = useContext(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <Navigation
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      // `initialRouteName` puts the tabs beneath a deep-linked screen, so that Back has a target.
      linking={{ enabled: true, prefixes: ['rayic://'], config: { initialRouteName: 'Tabs' } }}
      onReady={hideSplashScreen}
    />
  );
}

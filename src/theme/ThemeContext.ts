import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Builds a style sheet once per colour scheme and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(createStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}

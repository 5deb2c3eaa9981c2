import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { NunitoSans_400Regular, NunitoSans_700Bold, NunitoSans_800ExtraBold };

const REGULAR = 'NunitoSans_400Regular';
const BOLD = 'NunitoSans_700Bold';
const EXTRA_BOLD = 'NunitoSans_800ExtraBold';

export const TYPOGRAPHY = {
  display: { fontFamily: EXTRA_BOLD, fontSize: 30 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 22 },
  heading: { fontFamily: BOLD, fontSize: 17 },
  price: { fontFamily: BOLD, fontSize: 15.5 },
  body: { fontFamily: REGULAR, fontSize: 14.5 },
  bodyStrong: { fontFamily: BOLD, fontSize: 14.5 },
  label: { fontFamily: REGULAR, fontSize: 13 },
  labelStrong: { fontFamily: BOLD, fontSize: 13 },
  caption: { fontFamily: REGULAR, fontSize: 12 },
  captionStrong: { fontFamily: BOLD, fontSize: 12 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

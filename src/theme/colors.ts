export type ColorScheme = 'light' | 'dark';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const lightColors = {
  background: '#F7F7F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEFF1',
  surfaceRaised: '#FFFFFF',
  border: 'rgba(0, 0, 0, 0.06)',
  borderStrong: '#8A8F96',
  shadow: 'rgba(15, 20, 25, 0.05)',
  shadowStrong: 'rgba(15, 20, 25, 0.16)',
  scrim: 'rgba(15, 20, 25, 0.7)',
  onScrim: '#FFFFFF',
  text: '#0F1419',
  textSecondary: '#5C5F63',
  accent: '#F07400',
  accentGradientStart: '#F98012',
  accentGradientEnd: '#FF9D42',
  accentHalo: 'rgba(240, 116, 0, 0.18)',
  accentBorder: 'rgba(240, 116, 0, 0.45)',
  onAccent: '#0F1419',
  iconOnAccent: '#FFFFFF',
  accentText: '#A04A00',
  accentSurface: '#FFF0E0',
  positive: '#047857',
  positiveSurface: '#E1F2ED',
  onPositive: '#FFFFFF',
  negative: '#C81E1E',
  negativeSurface: '#FCE7E6',
  gold: '#8A6510',
  goldSurface: '#FAF1D7',
  coinHighlight: '#FBE9A6',
  coinFace: '#E2B43C',
  coinRim: '#C4951F',
  onCoin: '#4A3505',
  mapLand: '#F4F1EA',
  userPosition: '#2F7BF5',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0F1419',
  surface: '#1F262E',
  surfaceMuted: '#2A323B',
  surfaceRaised: '#3D4753',
  border: 'rgba(255, 255, 255, 0.06)',
  borderStrong: '#6E7681',
  shadow: 'rgba(0, 0, 0, 0)',
  shadowStrong: 'rgba(0, 0, 0, 0.45)',
  text: '#FFFFFF',
  textSecondary: '#9BA1A8',
  accentText: '#FFB978',
  accentSurface: '#3A2C20',
  positive: '#05C46B',
  positiveSurface: '#16382F',
  onPositive: '#0F1419',
  negative: '#FF7070',
  negativeSurface: '#402A30',
  gold: '#F2C94C',
  goldSurface: '#3A3524',
  mapLand: '#222831',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** Foreground and background pairs of tinted elements, each with a contrast of 4.5:1 or more. */
export const TONES = {
  accent: { foreground: 'accentText', background: 'accentSurface' },
  positive: { foreground: 'positive', background: 'positiveSurface' },
  negative: { foreground: 'negative', background: 'negativeSurface' },
  gold: { foreground: 'gold', background: 'goldSurface' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

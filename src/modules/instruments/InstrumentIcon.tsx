import aeFlag from 'circle-flags/flags/ae.svg';
import auFlag from 'circle-flags/flags/au.svg';
import caFlag from 'circle-flags/flags/ca.svg';
import chFlag from 'circle-flags/flags/ch.svg';
import dkFlag from 'circle-flags/flags/dk.svg';
import euFlag from 'circle-flags/flags/european_union.svg';
import gbFlag from 'circle-flags/flags/gb.svg';
import jpFlag from 'circle-flags/flags/jp.svg';
import noFlag from 'circle-flags/flags/no.svg';
import ruFlag from 'circle-flags/flags/ru.svg';
import saFlag from 'circle-flags/flags/sa.svg';
import seFlag from 'circle-flags/flags/se.svg';
import trFlag from 'circle-flags/flags/tr.svg';
import usFlag from 'circle-flags/flags/us.svg';
import { Image } from 'expo-image';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/ThemeContext';

const FLAGS: Record<string, number> = {
  TRY: trFlag,
  USD: usFlag,
  EUR: euFlag,
  GBP: gbFlag,
  CHF: chFlag,
  JPY: jpFlag,
  SAR: saFlag,
  AED: aeFlag,
  RUB: ruFlag,
  CAD: caFlag,
  AUD: auFlag,
  SEK: seFlag,
  NOK: noFlag,
  DKK: dkFlag,
};

const COIN_SYMBOLS: Record<string, string> = {
  GRAM_GOLD: '1g',
  FINE_GOLD: '24',
  BRACELET_22K: '22',
  GOLD_18K: '18',
  GOLD_14K: '14',
  QUARTER_GOLD: '¼',
  HALF_GOLD: '½',
  FULL_GOLD: '1',
  OLD_QUARTER_GOLD: '¼',
  OLD_HALF_GOLD: '½',
  OLD_FULL_GOLD: '1',
  REPUBLIC_GOLD: 'C',
  TWO_AND_HALF_GOLD: '2½',
  QUINTUPLE_GOLD: '5',
  OUNCE_GOLD: 'oz',
};

function Coin({ symbol, size }: { symbol: string; size: number }): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[layout.center, { width: size, height: size }]}>
      <Svg viewBox="0 0 32 32" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="30%" cy="25%" r="80%">
            <Stop offset={0} stopColor={colors.coinHighlight} />
            <Stop offset={1} stopColor={colors.coinFace} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={16}
          cy={16}
          r={15.2}
          fill={`url(#${gradientId})`}
          stroke={colors.coinRim}
          strokeWidth={1.6}
        />
        <Circle cx={16} cy={16} r={13.2} fill="none" stroke={colors.coinHighlight} />
      </Svg>
      <AppText
        variant="title"
        color="onCoin"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {symbol}
      </AppText>
    </View>
  );
}

interface InstrumentIconProps {
  instrumentCode: string;
  size?: number;
}

/** The flag of a currency, or a coin for a gold type. */
export function InstrumentIcon({ instrumentCode, size = 34 }: InstrumentIconProps): ReactElement {
  const flag = FLAGS[instrumentCode];
  if (flag)
    return (
      <Image alt="" source={flag} style={{ width: size, height: size, borderRadius: size / 2 }} />
    );
  return <Coin symbol={COIN_SYMBOLS[instrumentCode] ?? instrumentCode.charAt(0)} size={size} />;
}

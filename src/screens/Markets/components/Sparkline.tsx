import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { calculateValueDomain } from '../../../modules/rates/useRateHistory';
import type { ColorName } from '../../../theme/colors';
import { useColors } from '../../../theme/ThemeContext';

const WIDTH = 112;
const HEIGHT = 30;
const VERTICAL_PADDING = 4;
const MAX_POINT_COUNT = 36;

interface SparklineProps {
  values: number[];
  color: ColorName;
}

function convertToPoints(values: number[]): string {
  const [min, max] = calculateValueDomain(values);
  return values
    .map((value, index) => {
      const x = (index / (values.length - 1)) * WIDTH;
      const y = VERTICAL_PADDING + ((max - value) / (max - min)) * (HEIGHT - 2 * VERTICAL_PADDING);
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(' ');
}

export function Sparkline({ values, color }: SparklineProps): ReactElement {
  const strokeColor = useColors()[color];
  const gradientId = useId();
  if (values.length < 2) return <View style={{ height: HEIGHT }} />;

  // Counted from the end, so that the live value is always drawn.
  const stride = Math.ceil(values.length / MAX_POINT_COUNT);
  const points = convertToPoints(
    values.filter((_, index) => (values.length - 1 - index) % stride === 0),
  );
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={strokeColor} stopOpacity={0.25} />
          <Stop offset={1} stopColor={strokeColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon points={`0,${HEIGHT} ${points} ${WIDTH},${HEIGHT}`} fill={`url(#${gradientId})`} />
      <Polyline
        points={points}
        fill="none"
        stroke={strokeColor}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

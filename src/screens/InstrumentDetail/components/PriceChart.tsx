import {
  Circle,
  DashPathEffect,
  Line as SkiaLine,
  LinearGradient,
  vec,
} from '@shopify/react-native-skia';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type SharedValue, useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Area, CartesianChart, Line, useChartPressState } from 'victory-native';

import { AppText } from '../../../components/AppText';
import { getChangeTone } from '../../../modules/rates/ChangeBadge';
import { calculateValueDomain, type ChartPoint } from '../../../modules/rates/useRateHistory';
import { type Colors, TONES } from '../../../theme/colors';
import { RADIUS, SCREEN_GUTTER } from '../../../theme/layout';
import { createThemedStyles, useColors } from '../../../theme/ThemeContext';

export const CHART_HEIGHT = 160;
const TOOLTIP_HEIGHT = 26;

// A horizontal drag moves the crosshair; a vertical one is left to the list.
const PRESS_CONFIG = {
  pan: { activeOffsetX: [-6, 6] as [number, number], failOffsetY: [-12, 12] as [number, number] },
};

interface CrosshairProps {
  x: SharedValue<number>;
  y: SharedValue<number>;
  color: string;
  /** Passed as a prop, because React context does not reach into the Skia canvas. */
  colors: Colors;
}

function Crosshair({ x, y, color, colors }: CrosshairProps): ReactElement {
  const top = useDerivedValue(() => vec(x.get(), TOOLTIP_HEIGHT));
  const bottom = useDerivedValue(() => vec(x.get(), CHART_HEIGHT));
  return (
    <>
      <SkiaLine p1={top} p2={bottom} color={colors.textSecondary} strokeWidth={1}>
        <DashPathEffect intervals={[3, 3]} />
      </SkiaLine>
      <Circle cx={x} cy={y} r={10} color={color} opacity={0.2} />
      <Circle cx={x} cy={y} r={6} color={colors.surface} />
      <Circle cx={x} cy={y} r={4} color={color} />
    </>
  );
}

interface PriceChartProps {
  points: ChartPoint[];
  describePoint: (point: ChartPoint) => string;
}

export function PriceChart({
  points: livePoints,
  describePoint,
}: PriceChartProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { state: pressState, isActive } = useChartPressState({ x: 0, y: { mid: 0 } });
  const { matchedIndex } = pressState;
  const [activeIndex, setActiveIndex] = useState(-1);

  // victory-native cancels a press when its data changes, so live updates wait for the release.
  const [points, setPoints] = useState(livePoints);
  if (!isActive && points !== livePoints) setPoints(livePoints);

  useAnimatedReaction(
    () => matchedIndex.get(),
    (index) => scheduleOnRN(setActiveIndex, index),
  );

  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return null;
  const color = colors[TONES[getChangeTone(lastPoint.mid - firstPoint.mid)].foreground];
  const activePoint = isActive ? points[activeIndex] : undefined;

  return (
    <View
      accessible
      role="img"
      aria-label={t('instrumentDetail.chart', {
        first: describePoint(firstPoint),
        last: describePoint(lastPoint),
      })}
      style={styles.chart}
    >
      <CartesianChart
        data={points}
        xKey="time"
        yKeys={['mid']}
        domain={{ y: calculateValueDomain(points.map((point) => point.mid)) }}
        domainPadding={{ top: TOOLTIP_HEIGHT + 4, bottom: 14 }}
        xAxis={{ lineWidth: 0 }}
        yAxis={[{ lineWidth: 0 }]}
        frame={{ lineWidth: 0 }}
        chartPressState={pressState}
        chartPressConfig={PRESS_CONFIG}
      >
        {({ points: { mid } }) => (
          <>
            <Area points={mid} y0={CHART_HEIGHT}>
              <LinearGradient
                start={vec(0, 0)}
                end={vec(0, CHART_HEIGHT)}
                colors={[`${color}55`, `${color}00`]}
              />
            </Area>
            <Line points={mid} color={color} strokeWidth={2} strokeJoin="round" />
            {isActive && (
              <Crosshair
                x={pressState.x.position}
                y={pressState.y.mid.position}
                color={color}
                colors={colors}
              />
            )}
          </>
        )}
      </CartesianChart>
      {activePoint && (
        // The spacers keep the tooltip above the crosshair and inside the chart.
        <View style={styles.tooltipTrack}>
          <View style={{ flexGrow: activeIndex }} />
          <AppText variant="captionStrong" color="background" style={styles.tooltip}>
            {describePoint(activePoint)}
          </AppText>
          <View style={{ flexGrow: points.length - 1 - activeIndex }} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { height: CHART_HEIGHT, marginHorizontal: -SCREEN_GUTTER },
  tooltipTrack: {
    position: 'absolute',
    left: 6,
    right: 6,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.text,
    overflow: 'hidden',
  },
}));

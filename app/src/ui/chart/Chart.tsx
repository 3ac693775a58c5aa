import { least, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { useTextStyle } from '../Text';
import { space, useTheme } from '../theme';
import type { XAxis } from './axes';
import { AxisText } from './AxisText';
import { Callout, type Readout } from './Callout';
import { fitLabels, textWidth } from './labelLayout';
import { PlotContext } from './plot';

interface Props extends PropsWithChildren {
  /** What the chart shows, in words, for screen readers. */
  label: string;
  xAxis: XAxis;
  yDomain: [number, number];
  formatY: (value: number) => string;
  /** What a touch shows: the one nearest to the finger. */
  readouts: readonly Readout[];
  height?: number;
}

export const CHART_HEIGHT = 190;
const TOP = 10;
const MAX_TICK_COUNT = 4;
const MIN_TICK_SPACING_EM = 2.5;

/** Axes, grid and the value on touch. Its children are marks. */
export function Chart({
  label,
  xAxis,
  yDomain,
  formatY,
  readouts,
  height = CHART_HEIGHT,
  children,
}: Props) {
  const { colors } = useTheme();
  const { fontSize } = useTextStyle('axis');
  const [outerWidth, setOuterWidth] = useState(0);
  const [touchedX, setTouchedX] = useState<number>();

  const bottom = height - fontSize - space.md;
  const tickCount = Math.min(
    MAX_TICK_COUNT,
    Math.floor((bottom - TOP) / (MIN_TICK_SPACING_EM * fontSize)),
  );
  const y = scaleLinear(yDomain, [bottom, TOP]).nice(tickCount);
  const ticks = y.ticks(tickCount).map((value) => ({ y: y(value), text: formatY(value) }));
  const width = outerWidth - space.gap - (max(ticks, ({ text }) => textWidth(text, fontSize)) ?? 0);
  const x = scaleLinear(xAxis.domain, [0, width]);
  const labels = fitLabels(
    xAxis.labels.map((each) => ({ ...each, x: x(each.x) })),
    width,
    fontSize,
  );

  const touched = readouts.find((readout) => readout.x === touchedX);
  const nearestX = ({ nativeEvent }: GestureResponderEvent) =>
    least(readouts, (readout) => Math.abs(x(readout.x) - nativeEvent.locationX))?.x;

  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) => setOuterWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={outerWidth} height={height} aria-hidden>
          {ticks.map((tick) => (
            <G key={tick.y}>
              <Line x1={0} x2={width} y1={tick.y} y2={tick.y} stroke={colors.line} />
              {readouts.length > 0 && (
                <AxisText x={outerWidth} y={tick.y + fontSize / 3} textAnchor="end">
                  {tick.text}
                </AxisText>
              )}
            </G>
          ))}
          {labels.map((each) => (
            <AxisText key={each.x} x={each.x} y={height - space.xs} textAnchor="middle">
              {each.text}
            </AxisText>
          ))}
          {touched && (
            <Line x1={x(touched.x)} x2={x(touched.x)} y1={0} y2={bottom} stroke={colors.outline} />
          )}
          <PlotContext value={{ x, y, width }}>{children}</PlotContext>
        </Svg>
      )}
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) =>
          setTouchedX(nearestX(event) === touchedX ? undefined : nearestX(event))
        }
        onResponderMove={(event) => setTouchedX(nearestX(event))}
        onResponderTerminate={() => setTouchedX(undefined)}
      />
      {touched && <Callout readout={touched} at={x(touched.x)} within={outerWidth} />}
    </View>
  );
}

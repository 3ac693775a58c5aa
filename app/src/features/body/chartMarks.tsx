import type { Limits } from '@abt/core';
import { G } from 'react-native-svg';
import { Bars, Dots, ReferenceBand } from '../../ui/chart/marks';
import { usePlot } from '../../ui/chart/plot';
import { useTheme } from '../../ui/theme';

export const READING_OPACITY = 0.5;

interface Props {
  daysPerPoint: number;
  /** From the lowest reading to the highest. */
  spans: readonly { x: number; from: number; to: number }[];
}

/** A day's readings are dots on a thread. Those of a week or more are one bar. */
export function Readings({ daysPerPoint, spans }: Props) {
  const color = useTheme().colors.body;
  const isDaily = daysPerPoint === 1;
  const dots = spans.flatMap(({ x, from, to }) => {
    if (from === to) return { x, y: to };
    return isDaily ? [from, to].map((y) => ({ x, y })) : [];
  });
  return (
    <G opacity={READING_OPACITY}>
      <Bars
        slot={daysPerPoint}
        maxWidth={isDaily ? 1.5 : 8}
        bars={spans.filter(({ from, to }) => from < to).map((span) => ({ ...span, color }))}
      />
      <Dots
        points={dots}
        color={color}
        radius={spans.length <= 10 ? 4.5 : spans.length <= 40 ? 3 : 2}
      />
    </G>
  );
}

/** The part of a band that lies on the plot. */
export function VisibleBand({ min, max }: Limits) {
  const [low = min, high = max] = usePlot().y.domain();
  const color = useTheme().tones.green.mark;
  return <ReferenceBand from={Math.max(min, low)} to={Math.min(max, high)} color={color} />;
}

import { clamp, groupBy } from '@abt/core';
import { curveMonotoneX, line } from 'd3-shape';
import { Line, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { usePlot } from './plot';

// Marks of one colour share one path: every SVG element is a native view on the phone.

export interface Point {
  x: number;
  y: number;
}

export interface Bar {
  x: number;
  from: number;
  to: number;
  color: string;
}

function roundedRect(left: number, top: number, width: number, height: number, maxRadius: number) {
  const r = Math.min(maxRadius, width / 2, height / 2);
  const corner = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const across = width - 2 * r;
  const down = height - 2 * r;
  return `M${left + r} ${top}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

interface BarsProps {
  bars: readonly Bar[];
  /** The room for one bar, in the x axis's units. */
  slot?: number;
  maxWidth?: number;
  radius?: number;
}

export function Bars({ bars, slot = 1, maxWidth = 24, radius = 5 }: BarsProps) {
  const { x, y } = usePlot();
  const width = clamp((x(slot) - x(0)) * 0.68, { min: 1.5, max: maxWidth });
  const outline = (bar: Bar) => {
    const height = Math.max(2, y(bar.from) - y(bar.to));
    // The bar of a partial first week would be cut off at the chart's edge.
    const left = Math.max(0, x(bar.x) - width / 2);
    return roundedRect(left, y(bar.from) - height, width, height, radius);
  };
  return [...groupBy(bars, ({ color }) => color)].map(([color, ofColor]) => (
    <Path key={color} d={ofColor.map(outline).join('')} fill={color} />
  ));
}

export function Dots({
  points,
  color,
  radius = 3.5,
  opacity,
}: {
  points: readonly Point[];
  color: string;
  radius?: number;
  opacity?: number;
}) {
  const { x, y } = usePlot();
  const dot = (point: Point) =>
    roundedRect(x(point.x) - radius, y(point.y) - radius, 2 * radius, 2 * radius, radius);
  return <Path d={points.map(dot).join('')} fill={color} opacity={opacity} />;
}

/** Breaks where points lie more than `maxGap` apart on the x axis: missing data is not drawn. */
export function Curve({
  points,
  color,
  maxGap,
  strokeWidth = 2.5,
}: {
  points: readonly Point[];
  color: string;
  maxGap: number;
  strokeWidth?: number;
}) {
  const { x, y } = usePlot();
  const broken = points.flatMap((point, index) =>
    point.x - (points[index - 1] ?? point).x > maxGap ? [{ x: NaN, y: NaN }, point] : [point],
  );
  const path = line<Point>(
    (point) => x(point.x),
    (point) => y(point.y),
  )
    .defined((point) => !Number.isNaN(point.x))
    .curve(curveMonotoneX);
  return (
    <Path
      d={path(broken) ?? ''}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A goal or a limit. The plain line below the dashes keeps it visible across bars. */
export function ReferenceLine({ value }: { value: number }) {
  const { colors } = useTheme();
  const { y, width } = usePlot();
  const ends = { x1: 0, x2: width, y1: y(value), y2: y(value) };
  return (
    <>
      <Line {...ends} stroke={colors.card} />
      <Line {...ends} stroke={colors.muted} strokeDasharray="4 4" />
    </>
  );
}

/** A pale range behind the other marks. */
export function ReferenceBand({ from, to, color }: { from: number; to: number; color: string }) {
  const { y, width } = usePlot();
  return <Path d={roundedRect(0, y(to), width, y(from) - y(to), 0)} fill={color} opacity={0.14} />;
}

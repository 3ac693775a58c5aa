import { scaleLinear } from 'd3-scale';
import Svg from 'react-native-svg';
import { fittedDomain } from '../../ui/chart/axes';
import { Curve, Dots } from '../../ui/chart/marks';
import { PlotContext } from '../../ui/chart/plot';
import { useTheme, type ColorName } from '../../ui/theme';

const WIDTH = 76;
const HEIGHT = 32;
const INSET = 6;

interface Props {
  /** The last one stands out. */
  values: readonly (number | null)[];
  minSpan: number;
  color: ColorName;
}

/** Decoration, which leaves its room to large text. */
export function Sparkline({ values, minSpan, color }: Props) {
  const { colors, isLargeText } = useTheme();
  if (isLargeText) return null;
  const points = values.flatMap((y, x) => (y === null ? [] : { x, y }));
  const plot = {
    width: WIDTH,
    x: scaleLinear([0, values.length - 1], [INSET, WIDTH - INSET]),
    y: scaleLinear(
      fittedDomain(
        points.map(({ y }) => y),
        minSpan,
      ),
      [HEIGHT - INSET, INSET],
    ),
  };
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <PlotContext value={plot}>
        <Curve points={points} color={colors.outline} maxGap={1} strokeWidth={1} />
        <Dots points={points.slice(0, -1)} color={colors.outline} radius={2} />
        <Dots points={points.slice(-1)} color={colors[color]} radius={4} />
      </PlotContext>
    </Svg>
  );
}

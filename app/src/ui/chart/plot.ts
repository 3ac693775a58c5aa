import type { ScaleLinear } from 'd3-scale';
import { requiredContext } from '../requiredContext';

/** The scales from data to pixels, for the marks inside a `Chart`. */
interface Plot {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  width: number;
}

export const [PlotContext, usePlot] = requiredContext<Plot>('Chart');

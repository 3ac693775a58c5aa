import { requiredContext } from '../requiredContext';
import { palettes } from './colors';

export type { ColorName, ToneName } from './colors';
export * from './metrics';
export * from './typography';

export function createTheme(scheme: keyof typeof palettes, textScale: number) {
  return {
    ...palettes[scheme],
    scheme,
    textScale,
    /** What sits side by side should be stacked. */
    isLargeText: textScale > 1.3,
  };
}

export const [ThemeContext, useTheme] = requiredContext<ReturnType<typeof createTheme>>('Theme');

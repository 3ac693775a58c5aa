import type { Limits } from '@abt/core';
import { BandBar } from '../../ui/BandBar';
import { useTheme } from '../../ui/theme';
import { NORM_LOOKS } from './statusLooks';

/** The normal band fills the middle half. */
export function NormBar({ value, band: { min, max } }: { value: number; band: Limits }) {
  const { tones } = useTheme();
  return (
    <BandBar
      bands={[
        { size: 1, color: tones[NORM_LOOKS.below.tone].mark },
        { size: 2, color: tones[NORM_LOOKS.normal.tone].mark },
        { size: 1, color: tones[NORM_LOOKS.above.tone].mark },
      ]}
      marker={0.25 + (0.5 * (value - min)) / (max - min)}
    />
  );
}

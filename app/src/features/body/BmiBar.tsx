import { BMI_CATEGORIES } from '@abt/core';
import { BandBar } from '../../ui/BandBar';
import { useTheme } from '../../ui/theme';
import { BMI_LOOKS } from './statusLooks';
import type { Bmi } from './useBmi';

/** How much is drawn of the two categories that have no end. */
const OPEN_END = 4;

export function BmiBar({ bmi: { value, cutoffs } }: { bmi: Bmi }) {
  const { tones } = useTheme();
  const { normal, overweight, obese } = cutoffs;
  const sizes = {
    underweight: OPEN_END,
    normal: overweight - normal,
    overweight: obese - overweight,
    obese: OPEN_END,
  };
  return (
    <BandBar
      bands={BMI_CATEGORIES.map((category) => ({
        size: sizes[category],
        color: tones[BMI_LOOKS[category].tone].mark,
      }))}
      marker={(value - normal + OPEN_END) / (obese - normal + 2 * OPEN_END)}
    />
  );
}

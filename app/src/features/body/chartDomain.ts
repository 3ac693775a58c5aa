import { fittedDomain } from '../../ui/chart/axes';

/** Fits the values, and takes in a goal or a band's edge only where that does not flatten them. */
export function chartDomain(
  values: readonly number[],
  references: readonly number[],
  minSpan: number,
): [number, number] {
  const [low, high] = fittedDomain(values, minSpan);
  const reach = Math.max(minSpan, (high - low) / 2);
  const near = references.filter((value) => value >= low - reach && value <= high + reach);
  return fittedDomain([...values, ...near], minSpan);
}

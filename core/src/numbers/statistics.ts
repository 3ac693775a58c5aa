export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** Null for no values: missing data is never zero. */
export const mean = (values: readonly number[]): number | null =>
  values.length === 0 ? null : sum(values) / values.length;

/** Halves round up, also where binary floating point lands a hair below them. */
export const roundToTenths = (value: number): number => Math.round(value * 10 + 1e-9) / 10;

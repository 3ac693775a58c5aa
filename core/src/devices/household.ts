// Households share scales, so not every weight that arrives is the user's.

export const FAMILIAR_WEIGHT_DAYS = 14;
const FAMILIAR_WITHIN_KG = 5;

export const isFamiliarWeight = (weightKg: number, knownKg: readonly number[]): boolean =>
  knownKg.some((known) => Math.abs(known - weightKg) <= FAMILIAR_WITHIN_KG + 1e-9);

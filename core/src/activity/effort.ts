const STRIDE_PER_HEIGHT = 0.415;
const KCAL_PER_KG_AND_KM = 0.9;

/** Stands in for someone who has never entered a weight. */
export const ASSUMED_WEIGHT_KG = 70;

export const walkedDistanceM = (walk: { steps: number; heightCm: number }): number =>
  (walk.steps * walk.heightCm * STRIDE_PER_HEIGHT) / 100;

export const walkedKcal = (walk: { distanceM: number; weightKg: number }): number =>
  walk.weightKg * (walk.distanceM / 1000) * KCAL_PER_KG_AND_KM;

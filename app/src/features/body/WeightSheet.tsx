export function WeightSheet() {
  return null;
}

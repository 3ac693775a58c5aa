export function MeasureAgainButton(_: { onDone: () => void }) {
  return null;
}

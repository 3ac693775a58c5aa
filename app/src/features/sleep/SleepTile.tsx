export function SleepTile() {
  return null;
}

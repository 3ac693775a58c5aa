export function HeartTile() {
  return null;
}

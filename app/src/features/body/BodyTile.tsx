export function BodyTile() {
  return null;
}

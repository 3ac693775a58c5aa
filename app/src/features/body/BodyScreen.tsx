export function BodyScreen() {
  return null;
}

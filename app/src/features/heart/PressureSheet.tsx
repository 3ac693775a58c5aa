export function PressureSheet() {
  return null;
}

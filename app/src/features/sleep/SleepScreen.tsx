export function SleepScreen() {
  return null;
}

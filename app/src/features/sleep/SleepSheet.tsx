export function SleepSheet() {
  return null;
}

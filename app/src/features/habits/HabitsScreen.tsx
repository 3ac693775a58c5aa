export function HabitsScreen() {
  return null;
}

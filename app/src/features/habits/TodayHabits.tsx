export function TodayHabits() {
  return null;
}

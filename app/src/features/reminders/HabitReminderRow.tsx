export function HabitReminderRow(_: { userHabitId: string }) {
  return null;
}

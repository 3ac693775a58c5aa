export function SittingRemindersRow() {
  return null;
}

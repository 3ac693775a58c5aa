export function TodayTip() {
  return null;
}

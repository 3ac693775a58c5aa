export function TodaySitting() {
  return null;
}

export function WeeklyReviewCard() {
  return null;
}

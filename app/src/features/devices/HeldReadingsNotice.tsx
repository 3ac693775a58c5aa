export function HeldReadingsNotice() {
  return null;
}

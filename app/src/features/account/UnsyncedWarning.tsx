export function UnsyncedWarning() {
  return null;
}

export function AccountPrompts() {
  return null;
}

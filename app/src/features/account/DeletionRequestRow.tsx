export function DeletionRequestRow() {
  return null;
}

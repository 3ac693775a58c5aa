export function HealthStoreSection() {
  return null;
}

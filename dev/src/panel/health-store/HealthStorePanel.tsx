import type { PanelProps } from '../controls';

export function HealthStorePanel(_: PanelProps) {
  return null;
}

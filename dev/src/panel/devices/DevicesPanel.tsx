import type { PanelProps } from '../controls';

export function DevicesPanel(_: PanelProps) {
  return null;
}

import type { PanelProps } from '../controls';

export function RemindersPanel(_: PanelProps) {
  return null;
}

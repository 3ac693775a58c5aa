import type { PanelProps } from '../controls';

export function AccountPanel(_: PanelProps) {
  return null;
}

import type { Outline } from './outline';
import type { Pose } from './poses';

export interface Part {
  name: keyof Outline;
  /** A colour, or the name of one in the pose. */
  paint: `#${string}` | 'color' | 'leafColor';
  fill?: false;
  strokeWidth?: number;
  opacity?: number;
}

const INK = '#22302B';

/** From back to front. */
export const PARTS: Part[] = [
  { name: 'shadow', paint: '#000000', opacity: 0.08 },
  { name: 'stalks', paint: 'leafColor', fill: false, strokeWidth: 4 },
  { name: 'leaves', paint: 'leafColor' },
  { name: 'ears', paint: 'color' },
  { name: 'petals', paint: '#FFB3C1' },
  { name: 'buds', paint: '#F5B82E' },
  { name: 'arms', paint: 'color', fill: false, strokeWidth: 16 },
  { name: 'body', paint: 'color' },
  { name: 'belly', paint: '#FFFFFF', opacity: 0.25 },
  { name: 'cheeks', paint: '#FF7F86' },
  { name: 'eyes', paint: INK },
  { name: 'glints', paint: '#FFFFFF' },
  { name: 'closedEyes', paint: INK, fill: false, strokeWidth: 4 },
  { name: 'brows', paint: INK, fill: false, strokeWidth: 4 },
  { name: 'mouth', paint: INK, strokeWidth: 4 },
  { name: 'tongue', paint: '#FF8E94' },
];

export function paintOf({ name, paint, opacity }: Part, pose: Pose) {
  'worklet';
  const posed: Partial<Record<keyof Outline, number>> = {
    cheeks: pose.blush,
    closedEyes: 1 - pose.eyesOpen,
    brows: pose.brows,
  };
  return {
    color: paint === 'color' || paint === 'leafColor' ? pose[paint] : paint,
    opacity: posed[name] ?? opacity ?? 1,
  };
}

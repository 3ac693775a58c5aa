import { clamp } from '@abt/core';

interface Label {
  x: number;
  text: string;
}

const LABEL_GAP = 6;

/** An estimate on the generous side: SVG text cannot be measured before it is drawn. */
export const textWidth = (text: string, fontSize: number): number => text.length * fontSize * 0.58;

/** Keeps every nth label, counted from the last, with the smallest n at which none overlap. */
export function fitLabels(labels: readonly Label[], width: number, fontSize: number): Label[] {
  const placed = labels.map(({ x, text }) => {
    const half = textWidth(text, fontSize) / 2;
    return { text, half, x: clamp(x, { min: half, max: width - half }) };
  });
  for (let step = 1; step < placed.length; step++) {
    const kept = placed.filter((_, index) => (placed.length - 1 - index) % step === 0);
    const gap = step === 1 ? LABEL_GAP : 3 * LABEL_GAP;
    const fits = kept.every((label, index) => {
      const next = kept[index + 1];
      return !next || next.x - next.half - (label.x + label.half) >= gap;
    });
    if (fits) return kept;
  }
  return placed.slice(-1);
}

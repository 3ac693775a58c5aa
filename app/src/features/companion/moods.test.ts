import { expect, test } from 'vitest';
import { outline } from '../../ui/companion/outline';
import { POSES } from '../../ui/companion/poses';
import { de, en } from './texts';

test('without colour, each of the six moods has its own words, body and mouth', () => {
  const outlines = Object.values(POSES).map((pose) => outline(pose, 'sprout', 0));
  for (const marks of [
    Object.values(en.mood),
    Object.values(de.mood),
    outlines.map(({ body }) => body),
    outlines.map(({ mouth }) => mouth),
  ]) {
    expect(new Set(marks).size).toBe(6);
  }
});

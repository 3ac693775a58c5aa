import { expect, test } from 'vitest';
import { createFormat } from './format';

test('a German date cannot wrap between its day and its month', () => {
  const format = createFormat({ tag: 'de-DE', today: '2027-03-10' });
  expect(format.date('2027-03-10', 'full')).toBe('Mittwoch, 10.\u00A0März');
});

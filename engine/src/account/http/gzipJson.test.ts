import fc from 'fast-check';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { gzipJson } from './gzipJson';

const gunzipJson = (bytes) => JSON.parse(gunzipSync(bytes).toString());

test.each([2, 32_767, 32_768, 32_769, 65_536])('zlib reads JSON of %i bytes', async (byteCount) => {
  const text = 'a'.repeat(byteCount - '""'.length);

  expect(gunzipJson(await gzipJson(text))).toBe(text);
});

test('zlib reads a page of notes in any script', async () => {
  const notes = fc.sample(fc.string({ unit: 'binary', size: 'medium' }), {
    seed: 1,
    numRuns: 2000,
  });

  expect(gunzipJson(await gzipJson(notes))).toEqual(notes);
});

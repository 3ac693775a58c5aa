import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

// Holds what `expo export` made for each phone against the source map's list of what went in.

const EXPORT = 'app/dist';
const HERMES_MAGIC = 'c61fbc03c103191f';
const NOT_FOR_PHONES = /^\/(dev|test|e2e|bench|server)\/|\.test\.tsx?$/;

const readJson = (path: string): unknown => JSON.parse(readFileSync(`${EXPORT}/${path}`, 'utf8'));
const { fileMetadata } = readJson('metadata.json') as {
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
};

for (const platform of ['android', 'ios'] as const) {
  const { bundle } = fileMetadata[platform];
  const bytecode = readFileSync(`${EXPORT}/${bundle}`);
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };

  assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC, `${bundle} is not Hermes bytecode`);
  assert.ok(sources.includes('/app/src/platform/openEngine.ts'), 'The real adapters are missing');
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_PHONES.test(source)),
    [],
  );
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(1)} MB of bytecode from ${sources.length} modules, none a stand-in`,
  );
}

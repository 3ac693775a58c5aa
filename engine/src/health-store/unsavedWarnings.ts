import { DAY_MS } from '@abt/core';
import { queueUnsavedWarnings } from '../heart/unsavedWarnings';
import type { UnsavedWarnings } from '../heart/warnings';
import { buildPressureDrafts, withPulses } from './records/pressure';
import type { Run } from './run';

/**
 * Warns of the store's recent critical readings after an import has failed, as on a full disk. They
 * are read anew, because the import may have failed before it reached them.
 */
export async function warnOfUnsavedSamples(run: Run, unsavedWarnings: UnsavedWarnings) {
  if (!run.types.includes('pressure')) return;
  const recentSpan = { start: run.now - DAY_MS, end: run.now + DAY_MS };
  const samples = await withPulses(run, await run.store.samples('pressure', recentSpan));
  await run.commit(async (tx) =>
    queueUnsavedWarnings(tx, unsavedWarnings, await buildPressureDrafts(tx, run, samples)),
  );
}

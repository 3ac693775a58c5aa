import { criticalReason, isInFuture, pressureReadingSchema, raisesWarning } from '@abt/core';
import type { Context } from '../context';
import { loadVersions } from '../store/records';
import type { Change, Transaction } from '../writes/commit';
import { pendingWarnings } from './tables';
import { dismissWarnings, WARNING_QUEUED, type UnsavedWarnings, type Warning } from './warnings';

// A critical reading warns even if its commit fails. The warning then lives in memory.

/** Warns of the new critical ones among `readings`. It only reads, so it works on a full disk. */
export async function queueUnsavedWarnings(
  tx: Transaction,
  unsavedWarnings: UnsavedWarnings,
  readings: readonly Warning['reading'][],
) {
  for (const reading of readings) {
    const { id, takenAt } = reading;
    if (!raisesWarning(reading, tx.now) || isInFuture(takenAt, tx.now)) continue;
    if (!pressureReadingSchema.safeParse(reading).success) continue;

    const versions = await loadVersions(tx, 'pressureReading', [id]);
    const previous = unsavedWarnings.get(id)?.reading ?? versions.live.get(id);
    const hasWarned = previous && criticalReason(previous) === criticalReason(reading);
    if (hasWarned || versions.isDeletedByUser(id)) continue;

    unsavedWarnings.set(id, { reading, isDismissed: false });
    tx.touchLocal(WARNING_QUEUED);
  }
}

/** Drops an unsaved warning once its reading is committed, and carries its dismissal over. */
export function trackUnsavedWarnings({ beforeCommit, onChange, onWipe, unsavedWarnings }: Context) {
  const savedIdsByChange = new WeakMap<Change, string[]>();

  beforeCommit(async (tx, change) => {
    if (unsavedWarnings.size === 0 || !change.local.has(WARNING_QUEUED)) return;
    const savedIds = (await tx.db.select().from(pendingWarnings)).map(({ readingId }) => readingId);
    const dismissedIds = savedIds.filter((id) => unsavedWarnings.get(id)?.isDismissed);
    await dismissWarnings(tx, unsavedWarnings, dismissedIds);
    savedIdsByChange.set(change, savedIds);
  });

  // Not in `beforeCommit`, because the COMMIT itself can fail.
  onChange((change) => {
    for (const id of savedIdsByChange.get(change) ?? []) unsavedWarnings.delete(id);
  });

  onWipe({
    before() {
      unsavedWarnings.clear();
      return Promise.resolve();
    },
  });
}

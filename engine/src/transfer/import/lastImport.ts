import { sum, type Stamped } from '@abt/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { localValue } from '../../store/localValue';
import { findRecords } from '../../store/records';
import type { Transaction } from '../../writes/commit';
import type { MeasurementKind } from '../../writes/ingest';
import { mergeVersions } from '../../writes/merge';
import { createUndoableStamp, isUndoableBy } from '../../writes/undoableStamp';
import { importedBatches, type ImportedVersion } from '../tables';
import type { Task } from '../task';
import type { Planned } from './plan';

export const lastImport = localValue(
  'lastImport',
  z.object({ fileName: z.string(), date: z.iso.date(), count: z.int() }).nullable(),
  null,
);

export interface PlannedBatch {
  kind: MeasurementKind;
  changes: Planned<MeasurementKind>[];
}

/** Merged, not ingested: no file warns, not even our own export of a cuff's reading. */
export async function writeImport(
  tx: Transaction,
  fileName: string,
  batches: PlannedBatch[],
  task: Task,
) {
  const count = sum(batches.map(({ changes }) => changes.length));
  if (count === 0) return count;
  await tx.db.delete(importedBatches);
  for (const [number, { kind, changes }] of batches.entries()) {
    const records = changes.map(({ record }) => record);
    await mergeVersions(tx, kind, { records, tombstones: [] }, { dirty: true });
    const versions = changes.map(({ record: { id }, previous }) => ({
      id,
      writerId: tx.writerId,
      previous,
    }));
    await tx.db.insert(importedBatches).values({ number, kind, versions });
    await task.pace((number + 1) / batches.length);
  }
  await lastImport.write(tx, { fileName, date: tx.today, count });
  return count;
}

function isImportedVersion(current: Stamped<MeasurementKind>, imported: ImportedVersion) {
  if (imported.writerId) return isUndoableBy(imported.writerId, current);
  // Earlier releases marked the rows of the app's own export with this prefix.
  const isFromImport = current.source === 'file' || current.writerId.startsWith('-0');
  return isFromImport && current.updatedAt === imported.updatedAt;
}

/** Keeps records that were edited after the import, or replaced by another phone's version. */
export async function undoImport(tx: Transaction, task: Task) {
  const count = await tx.db.$count(importedBatches);
  for (let number = 0; number < count; number++) {
    const taken = await tx.db
      .delete(importedBatches)
      .where(eq(importedBatches.number, number))
      .returning();
    for (const { kind, versions } of taken) {
      const stored = await findRecords(
        tx,
        kind,
        versions.map(({ id }) => id),
      );
      const stamps = new Map(stored.map((record) => [record.id, record]));
      const reversals = versions.flatMap((imported) => {
        const { id, previous } = imported;
        const current = stamps.get(id);
        if (!current || !isImportedVersion(current, imported)) return [];
        return { previous, stamp: { id, ...createUndoableStamp(tx, current) } };
      });
      const records = reversals.flatMap(({ previous, stamp }) =>
        previous ? { ...previous, ...stamp } : [],
      );
      const tombstones = reversals.flatMap(({ previous, stamp }) => (previous ? [] : stamp));
      await mergeVersions(tx, kind, { records, tombstones }, { dirty: true });
    }
    await task.pace((number + 1) / count);
  }
  await lastImport.write(tx, null);
}

import type { Span } from '@abt/core';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { replaceRows } from '../store/rows';
import type { Db } from '../store/store';
import type { Transaction } from '../writes/commit';
import type { HealthType, SampleType, StoreSample } from './port';
import { storeReports, storeSamples } from './tables';

// What this phone remembers of its store.

export type Report = typeof storeReports.$inferSelect;

const isAmong = (column: SQLiteColumn, ids: readonly string[]) =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;

const startsWithin = (
  table: typeof storeSamples | typeof storeReports,
  type: HealthType,
  { start, end }: Span,
) => and(eq(table.type, type), gte(table.start, start), lt(table.start, end));

const withIds = (type: SampleType, ids: readonly string[]) =>
  and(eq(storeSamples.type, type), isAmong(storeSamples.id, ids));

export async function samplesWithin<Type extends SampleType>(db: Db, type: Type, span: Span) {
  const rows = await db
    .select({ json: storeSamples.json })
    .from(storeSamples)
    .where(startsWithin(storeSamples, type, span))
    .orderBy(storeSamples.start, storeSamples.id);
  return rows.map(({ json }) => JSON.parse(json) as StoreSample<Type>);
}

export interface SampleEdit<Type extends SampleType> {
  written: readonly StoreSample<Type>[];
  deletedIds: readonly string[];
}

/** Returns what really changed: the samples as they were, and as they are now. */
export async function editSamples<Type extends SampleType>(
  tx: Transaction,
  type: Type,
  { written, deletedIds }: SampleEdit<Type>,
) {
  const next = new Map(written.map((sample) => [sample.id, JSON.stringify(sample)]));
  const rows = await tx.db
    .select({ id: storeSamples.id, json: storeSamples.json })
    .from(storeSamples)
    .where(withIds(type, [...deletedIds, ...next.keys()]));
  const known = new Map(rows.map(({ id, json }) => [id, json]));
  const outdated = rows.filter(({ id, json }) => next.get(id) !== json);
  const fresh = written.filter(({ id }) => known.get(id) !== next.get(id));

  if (outdated.length > 0) {
    const ids = outdated.map(({ id }) => id);
    await tx.db.delete(storeSamples).where(withIds(type, ids));
  }
  await replaceRows(
    tx.sql,
    storeSamples,
    fresh.map(({ id, start }) => ({ type, id, start, json: next.get(id), isSkipped: false })),
  );
  return { outdated: outdated.map(({ json }) => JSON.parse(json) as StoreSample<Type>), fresh };
}

export const markSkippedFat = ({ db }: Transaction, span: Span, ids: readonly string[]) =>
  db
    .update(storeSamples)
    .set({ isSkipped: isAmong(storeSamples.id, ids) })
    .where(startsWithin(storeSamples, 'bodyFat', span));

export const skippedFatCount = (db: Db) => db.$count(storeSamples, sql`isSkipped = 1`);

export const reportsWithin = (db: Db, type: HealthType, span: Span): Promise<Report[]> =>
  db
    .select()
    .from(storeReports)
    .where(startsWithin(storeReports, type, span))
    .orderBy(storeReports.start)
    .all();

export async function editReports(
  tx: Transaction,
  reports: readonly Report[],
  withdrawnIds: readonly string[],
) {
  await replaceRows(tx.sql, storeReports, reports);
  if (withdrawnIds.length > 0) {
    await tx.db.delete(storeReports).where(isAmong(storeReports.id, withdrawnIds));
  }
}

import { DUPLICATE_WINDOW_MS, SOURCES } from '@abt/core';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { bodyMeasurements } from '../body/tables';
import type { pressureReadings } from '../heart/tables';
import type { Connection } from '../store/store';

type ReadingTable = typeof bodyMeasurements | typeof pressureReadings;

/** The name under which a table stands for the record that hides another. */
export const HIDING = 'hiding';

const RANK_CASES = sql.raw(
  SOURCES.map((source, rank) => `WHEN '${source}' THEN ${rank}`).join(' '),
);

/** 0 for the most trusted source. */
export const getSourceRank = (source: SQLiteColumn | SQL) => sql`CASE ${source} ${RANK_CASES} END`;

/**
 * The duplicate rule for weights and pressure readings: a record is hidden while a more trusted
 * source has one within a minute of it, and `unless` does not hold.
 */
export function duplicateRule(table: ReadingTable, unless: SQL = sql`0`) {
  const hiding = alias(table, HIDING);
  const hides = sql`${hiding.takenAt}
    BETWEEN ${table.takenAt} - ${DUPLICATE_WINDOW_MS} AND ${table.takenAt} + ${DUPLICATE_WINDOW_MS}
    AND ${getSourceRank(hiding.source)} < ${getSourceRank(table.source)} AND NOT (${unless})`;
  const isVisible = sql`(${table.source} = ${SOURCES[0]}
    OR NOT EXISTS (SELECT 1 FROM ${table} AS ${hiding} WHERE ${hides}))`;

  return {
    isVisible,
    isHidden: async ({ db }: Connection, id: string) =>
      (await db.$count(table, and(eq(table.id, id), not(isVisible)))) > 0,
    hiddenBy: ({ db }: Connection, id: string): Promise<{ id: string }[]> =>
      db
        .select({ id: table.id })
        .from(table)
        .innerJoin(hiding, and(eq(hiding.id, id), hides)),
  };
}

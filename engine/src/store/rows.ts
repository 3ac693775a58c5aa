import { chunked } from '@abt/core';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqlDriver, SqlValue } from './store';

// Whole rows in bulk, where Drizzle's query builder would take longer than SQLite.

const ROWS_PER_INSERT = 250;

const storedColumns = (table: SQLiteTable) =>
  Object.values(getTableColumns(table)).filter((column) => !column.generated);

const nameList = (columns: { name: string }[]) => columns.map(({ name }) => `"${name}"`).join();

/** `clause` follows the table's name. Generated columns are left out. */
export async function selectRows<Row>(
  sql: SqlDriver,
  table: SQLiteTable,
  clause: string,
  params: readonly SqlValue[],
): Promise<Row[]> {
  const columns = storedColumns(table);
  const rows = await sql.values(
    `SELECT ${nameList(columns)} FROM ${getTableName(table)} ${clause}`,
    params,
  );
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, index) => {
      row[column.name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row as Row;
  });
}

export async function replaceRows(
  sql: SqlDriver,
  table: SQLiteTable,
  rows: readonly Record<string, unknown>[],
) {
  const columns = storedColumns(table);
  const head = `INSERT OR REPLACE INTO ${getTableName(table)} (${nameList(columns)}) VALUES `;
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of chunked(rows, ROWS_PER_INSERT)) {
    const params: SqlValue[] = [];
    for (const row of chunk) {
      for (const column of columns) {
        const value = row[column.name] ?? null;
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    await sql.values(head + chunk.map(() => placeholders).join(), params);
  }
}

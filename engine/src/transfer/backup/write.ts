import { RECORD_KINDS, type RecordKind } from '@abt/core';
import CRC32 from 'crc-32';
import { inArray } from 'drizzle-orm';
import { listHeldReadingsForBackup } from '../../devices/heldBackup';
import { recordTables } from '../../store/recordTables';
import { selectRows } from '../../store/rows';
import { localValues, tombstones } from '../../store/tables';
import type { Transaction } from '../../writes/commit';
import { zipOf } from '../files/zip';
import { shareOut, type Task } from '../task';
import { BACKUP_ENTRY, BACKUP_FORMAT, BACKUP_VERSION } from './format';
import { BACKED_UP_SETTINGS } from './settings';

const PAGE = 'id > ? ORDER BY id LIMIT 500';

async function* versionsOf({ sql }: Transaction, type: 'record' | 'deletion', kind: RecordKind) {
  const pageAfter = (id: string): Promise<{ id: string; dirty: boolean; kind?: string }[]> =>
    type === 'record'
      ? selectRows(sql, recordTables[kind], `WHERE ${PAGE}`, [id])
      : selectRows(sql, tombstones, `WHERE kind = ? AND ${PAGE}`, [kind, id]);

  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const page = await pageAfter(lastId);
    yield page.map(({ dirty, kind: _, ...data }) => ({ type, kind, data }));
    lastId = page.at(-1)?.id;
  }
}

async function* backupText(tx: Transaction, task: Task) {
  let crc32 = 0;
  function lines(values: readonly object[]) {
    const texts = values.map((value) => JSON.stringify(value));
    for (const text of texts) crc32 = CRC32.str(text, crc32);
    return texts.map((text) => `${text}\n`).join('');
  }

  yield lines([{ format: BACKUP_FORMAT, version: BACKUP_VERSION, madeOn: tx.today }]);
  const keys = BACKED_UP_SETTINGS.map(({ key }) => key);
  const settings = await tx.db.select().from(localValues).where(inArray(localValues.key, keys));
  yield lines(settings.map((setting) => ({ type: 'setting', ...setting })));
  for (const [kind, part] of shareOut(task, RECORD_KINDS, () => 1)) {
    for (const type of ['record', 'deletion'] as const) {
      for await (const page of versionsOf(tx, type, kind)) {
        yield lines(page);
        await part.pace(0);
      }
    }
  }
  const heldReadings = await listHeldReadingsForBackup(tx.db);
  yield lines(heldReadings.map((data) => ({ type: 'heldReading', data })));
  yield lines([{ type: 'end', crc32: crc32 >>> 0 }]);
}

/** Takes a transaction, so that the backup shows one moment. */
export const writeBackup = (tx: Transaction, task: Task) =>
  zipOf(`body-tracker-${tx.today}-backup.zip`, [
    { name: BACKUP_ENTRY, pieces: backupText(tx, task) },
  ]);

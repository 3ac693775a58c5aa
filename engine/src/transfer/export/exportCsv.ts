import { RECORD_KINDS, type RecordKind } from '@abt/core';
import { strToU8 } from 'fflate';
import { zipOf, type TextFile } from '../files/zip';
import type { OutgoingFile } from '../ports';
import { shareOut, type Task } from '../task';
import { csvPieces } from './csv';
import { SHEETS, type Diary } from './sheets';

function tableOf(diary: Diary, kind: RecordKind, task: Task): TextFile {
  const { name, headers, rows } = SHEETS[kind];
  async function* pieces() {
    yield* csvPieces(headers, await rows(diary), diary.language, task);
  }
  return { name: `${name[diary.language]}.csv`, pieces: pieces() };
}

/** One kind's table, or a zip of them all. */
export async function exportCsv(
  diary: Diary,
  scope: RecordKind | 'all',
  task: Task,
): Promise<OutgoingFile> {
  const prefix = `body-tracker-${diary.today}`;
  if (scope === 'all') {
    const tables = shareOut(task, RECORD_KINDS, () => 1).map(([kind, part]) =>
      tableOf(diary, kind, part),
    );
    return zipOf(`${prefix}-csv.zip`, tables);
  }
  const { name, pieces } = tableOf(diary, scope, task);
  const chunks: Uint8Array[] = [];
  for await (const piece of pieces) chunks.push(strToU8(piece));
  return { name: `${prefix}-${name}`, mimeType: 'text/csv', chunks };
}

import { getRecordSchema, type CalendarDate, type RecordKind, type Versions } from '@abt/core';
import CRC32 from 'crc-32';
import { z } from 'zod';
import type { HeldReading } from '../../devices/tables';
import { fileNameOf, headOf, streamText, type Content } from '../files/content';
import { FILE_LIMITS, FileRefusal } from '../files/limits';
import type { Task } from '../task';
import {
  BACKUP_ENTRY,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  headerSchema,
  lineSchema,
  versionSchema,
} from './format';
import { BACKED_UP_SETTINGS, type SettingRestorer } from './settings';

export interface Backup {
  madeOn: CalendarDate;
  settings: SettingRestorer[];
  versions: Map<RecordKind, Versions>;
  heldReadings: HeldReading[];
}

const isBackup = async (content: Content) =>
  fileNameOf(content) === BACKUP_ENTRY ||
  (await headOf(content)).slice(0, 100).includes(BACKUP_FORMAT);

/** Checks only the first file and those in JSON Lines, since an export can hold thousands. */
export async function findBackup(contents: Content[]): Promise<Content | undefined> {
  const candidates = contents.filter(({ path }, index) => index === 0 || /\.jsonl$/i.test(path));
  for (const content of candidates) if (await isBackup(content)) return content;
  return undefined;
}

async function forEachLine(content: Content, task: Task, visit: (line: string) => void) {
  let rest = '';
  for await (const text of streamText(content, task)) {
    const lines = (rest + text).split(/[\r\n]/);
    rest = lines.pop() ?? '';
    for (const line of lines) if (line.trim()) visit(line);
    if (rest.length > FILE_LIMITS.lineLength) throw new FileRefusal('backupDamaged');
  }
  if (rest.trim()) visit(rest);
}

function emptyBackup(header: unknown): Backup {
  if (versionSchema.parse(header).version > BACKUP_VERSION) throw new FileRefusal('backupNewer');
  return { ...headerSchema.parse(header), settings: [], versions: new Map(), heldReadings: [] };
}

function take(backup: Backup, line: z.infer<typeof lineSchema>) {
  if (line.type === 'setting') {
    const setting = BACKED_UP_SETTINGS.find(({ key }) => key === line.key);
    if (setting) backup.settings.push(setting.restorerOf(line.value));
  } else if (line.type === 'heldReading') {
    backup.heldReadings.push(line.data);
  } else if (line.type !== 'end') {
    const ofKind = backup.versions.get(line.kind) ?? { records: [], tombstones: [] };
    backup.versions.set(line.kind, ofKind);
    const { updatedAt, writerId } = line.data;
    if (line.type === 'deletion') ofKind.tombstones.push(line.data);
    else
      ofKind.records.push({ ...getRecordSchema(line.kind).parse(line.data), updatedAt, writerId });
  }
}

/** Checks every line, and the checksum over them all. */
export async function readBackup(content: Content, task: Task): Promise<Backup> {
  const read: { backup?: Backup; isIntact?: boolean } = {};
  let crc32 = 0;
  let count = 0;

  function readLine(text: string) {
    if (++count > FILE_LIMITS.records) throw new FileRefusal('fileTooLarge');
    if (read.backup) {
      const line = lineSchema.parse(JSON.parse(text));
      read.isIntact = line.type === 'end' && line.crc32 === crc32 >>> 0;
      take(read.backup, line);
    } else read.backup = emptyBackup(JSON.parse(text));
    crc32 = CRC32.str(text, crc32);
  }

  await forEachLine(content, task, readLine).catch((error: unknown) => {
    const isDamage = error instanceof SyntaxError || error instanceof z.ZodError;
    throw isDamage ? new FileRefusal('backupDamaged') : error;
  });
  if (!read.backup || !read.isIntact) throw new FileRefusal('backupDamaged');
  return read.backup;
}

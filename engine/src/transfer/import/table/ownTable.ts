import { activityDayId, deriveId, idSchema, SOURCES } from '@abt/core';
import type { MeasurementKind } from '../../../writes/ingest';
import { HEADERS, MOMENT_HEADERS, type Header } from '../../export/headers';
import { forEachPaced, type Task } from '../../task';
import { FROM_FILE } from '../drafts';
import type { Job } from '../job';
import { keyOf } from '../spelling/words';
import { settleDateOrder } from './clarify';
import { cellsOf, VALUE_READERS } from './ownValues';
import { isHeading } from './rowKinds';
import type { Row } from './rows';

// This app's own export, which is read back as it was written: with its ids and sources, and with
// the readings that only a device may bring.

const HEADER_BY_KEY = new Map(
  (Object.keys(HEADERS) as Header[]).flatMap((header) =>
    Object.values(HEADERS[header]).map((title) => [keyOf(title), header] as const),
  ),
);

const KIND_BY_HEADER: Partial<Record<Header, MeasurementKind>> = {
  steps: 'activityDay',
  wakeTime: 'sleepSession',
  weightKg: 'bodyMeasurement',
  irregularPulse: 'pressureReading',
  meanBpm: 'heartRateDay',
};

export const isOwnHeader = (text: string) =>
  text.toLowerCase().includes(HEADERS.id.en.toLowerCase());

export async function readOwnTable(allRows: Row[], job: Job, task: Task) {
  const headerIndex = allRows.findIndex(({ cells }) => cells.some(isOwnHeader));
  const headers = allRows[headerIndex]?.cells.map((title) => HEADER_BY_KEY.get(keyOf(title))) ?? [];
  const kind = headers.map((header) => header && KIND_BY_HEADER[header]).find(Boolean);
  job.findings.apps.add('Activity Body Tracker');
  if (!kind) return;

  const rows = allRows.slice(headerIndex + 1).filter((row) => !isHeading(row));
  const columns = Object.values(MOMENT_HEADERS).map(({ date }) => ({
    index: headers.indexOf(date),
    field: 'date' as const,
  }));
  const order = await settleDateOrder([{ columns, rows }], job, task.part(0, 0.1));
  const takenIds = new Set<string>();

  await forEachPaced(task.part(0.1, 1), rows, (row) => {
    const cells = cellsOf(row, headers, order, job);
    const values = VALUE_READERS[kind](cells, job);
    if (!values) {
      job.findings.skip(row.line, 'unreadableTime');
      return;
    }
    if (Object.values(values).includes(NaN)) {
      job.findings.skip(row.line, 'unreadableNumber');
      return;
    }

    const { data: id } = idSchema.safeParse(cells.text('id'));
    const source = SOURCES.find((each) => each === cells.cell('source'));
    if (id && source && !takenIds.has(id)) {
      takenIds.add(id);
      job.findings.add(row.line, kind, { ...values, id, source, deviceId: cells.text('deviceId') });
      return;
    }
    // A row that was added or copied in a spreadsheet.
    const newId =
      'steps' in values
        ? activityDayId({ ...FROM_FILE, date: values.date })
        : deriveId('file', kind, JSON.stringify(values));
    job.findings.add(row.line, kind, { ...values, ...FROM_FILE, id: newId });
  });
}

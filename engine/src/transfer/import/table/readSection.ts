import { forEachPaced, type Task } from '../../task';
import type { Job } from '../job';
import type { DateOrder } from '../spelling/dates';
import { ownRows, settleMassUnit } from './clarify';
import { hasAny } from './columns';
import { createEntryReader, type TableEntry } from './entry';
import type { TableFormat } from './formats';
import { layoutsOf } from './layouts';
import { readPressure, readSleep, readWeight } from './measures';
import { isHeading, startsWithDigit } from './rowKinds';
import { cellAt, type Row } from './rows';
import type { Section } from './sections';
import { resolveStageUnits, STAGES_IN_MINUTES } from './stageUnits';
import { createStepRows } from './stepRows';
import { MEASURE_FIELDS, SLEEP_FIELDS } from './vocabulary';

/** A start and an end alone could as well be workouts. */
async function holdsSleep({ line, columns }: Section, job: Job) {
  if (hasAny(columns, SLEEP_FIELDS) || /sleep|schlaf/i.test(job.fileName)) return true;
  if (hasAny(columns, MEASURE_FIELDS) || !hasAny(columns, ['end'])) return false;
  const example = columns
    .filter(({ field }) => field === 'start' || field === 'end')
    .map(({ title }) => title)
    .join(' – ');
  return (
    (await job.ask({ topic: 'spans', line, example, options: ['sleep', 'other'] })) === 'sleep'
  );
}

const hasMeasuredValue = (row: Row, { columns }: Section) =>
  columns.some(
    (column) => hasAny([column], MEASURE_FIELDS) && startsWithDigit(cellAt(row, column.index)),
  );

export async function readSection(
  section: Section,
  { format, order }: { format: TableFormat; order: DateOrder },
  job: Job,
  task: Task,
) {
  const { findings } = job;
  const layouts = layoutsOf(
    section.columns.map((column) => ({
      ...column,
      unit: column.unit ?? (column.field && format.units?.[column.field]),
    })),
  );
  const { person } = layouts.find((layout) => layout.person) ?? {};
  const { weight, weightUnit } = layouts.find((layout) => layout.weight) ?? {};
  const rows = person ? await ownRows(section.rows, person, job) : section.rows;
  const massUnit = weight && !weightUnit ? await settleMassUnit(rows, weight, job) : undefined;
  const hasSleep = await holdsSleep(section, job);
  const stageUnits = format.app ? STAGES_IN_MINUTES : await resolveStageUnits(section, job);
  const stepRows = createStepRows(format, job);

  let lastWeight = '';
  function readWeighIn(entry: TableEntry) {
    const isRepeat = format.repeatsLastWeight && lastWeight && entry.text('weight') === lastWeight;
    lastWeight = entry.text('weight');
    if (!isRepeat) return readWeight(entry, massUnit, findings);
    findings.skip(entry.line, 'repeatedWeight');
    return true;
  }

  const readEntry = (entry: TableEntry) =>
    [
      readWeighIn(entry),
      readPressure(entry, findings),
      stepRows.read(entry),
      hasSleep && readSleep(entry, stageUnits, findings),
    ].includes(true);

  const readers = layouts.map((layout) => createEntryReader(layout, order, job));
  await forEachPaced(task.part(0, 0.9), rows, (row) => {
    const entries = readers.map((entryOf) => entryOf(row));
    if (isHeading(row) && !hasMeasuredValue(row, section)) return;
    if (entries.map(readEntry).includes(true)) return;
    if (entries.some(({ time }) => time)) findings.skip(row.line, 'noMeasurement');
    // An app's export may append unrelated tables, such as Fitbit's food log.
    else if (!format.app) findings.skip(row.line, 'unreadableTime');
  });
  await stepRows.finish(task.part(0.9, 1));
}

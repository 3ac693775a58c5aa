import { FileRefusal } from '../../files/limits';
import type { Task } from '../../task';
import type { Job } from '../job';
import { COLUMN_CHOICES } from '../questions';
import { UNIT_WORDS } from '../spelling/amounts';
import { parseTime } from '../spelling/times';
import { keyOf } from '../spelling/words';
import { hasAny, mentionedFields, type Column } from './columns';
import type { TableFormat } from './formats';
import { MAX_QUESTIONS, namesMeasure, widen } from './longTable';
import { chooseValueColumn } from './rivalColumns';
import { isDate, isMeasurementRow, isNumber } from './rowKinds';
import type { Table } from './rows';
import { formatExamples, getSampleValues, type Section } from './sections';
import { createUntitledSection } from './untitledSection';
import { MEASURE_FIELDS, SLEEP_FIELDS } from './vocabulary';

const TYPE_TITLE = /(\b(kind|metric|category|art|kategorie)|type?|messart)$/i;
const VALUE_TITLE = /^(value|wert|messwert)$/i;

const isClock = (text: string) => parseTime(text)?.date === null;
const countsRows = (values: string[]) =>
  values.every((value, index) => Number(value) === index + 1);

const unnamedWith = (section: Section, test: (text: string) => boolean) =>
  section.columns.filter((column) => {
    const values = column.field ? [] : getSampleValues(section, column);
    return 2 * values.filter(test).length > values.length;
  });

const unnamedNumbers = (section: Section) =>
  unnamedWith(section, isNumber).filter((column) => !countsRows(getSampleValues(section, column)));

/** As in `Date, Type, kg`, which by its titles alone is a table of weights. */
const namesSeveralMeasures = (section: Section) =>
  unnamedWith(section, namesMeasure).some(
    (column) => new Set(getSampleValues(section, column)).size > 1,
  );

async function findLongColumns(section: Section, job: Job) {
  const open = section.columns.filter(({ field }) => !field || field === 'person');
  const holding = (test: (text: string) => boolean) =>
    open.filter((column) => getSampleValues(section, column).some(test));
  const [naming] = holding(namesMeasure);
  const type = naming ?? open.find(({ title }) => TYPE_TITLE.test(title));
  const measures = section.columns.filter((column) => hasAny([column], MEASURE_FIELDS));
  const hasColumnPerMeasure = new Set(measures.map(({ field }) => field)).size > 1;
  if (!type || hasColumnPerMeasure) return undefined;

  const candidates = [...measures, ...unnamedNumbers(section)].filter((column) => column !== type);
  // Without a known measure among the types, several numeric columns indicate a wide table.
  const isWide = !naming && candidates.length > 1;
  const value =
    open.find(({ title }) => VALUE_TITLE.test(title)) ??
    (isWide ? undefined : await chooseValueColumn(candidates, section, job));
  const unit =
    section.columns.find(({ field }) => field === 'weightUnit') ??
    holding((text) => UNIT_WORDS.has(keyOf(text))).find((column) => column !== type);
  return value && { type, value, unit };
}

async function askAbout(columns: Column[], section: Section, job: Job) {
  if (columns.length > MAX_QUESTIONS) throw new FileRefusal('fileUnknown');
  for (const column of columns) {
    const answer = await job.ask({
      topic: 'column',
      line: section.rows[0]?.line ?? section.line,
      column: column.title || String(column.index + 1),
      example: formatExamples(section, column),
      options: COLUMN_CHOICES,
    });
    if (answer !== 'other') column.field = answer;
  }
}

/** For a table whose titles are missing or unknown: finds its dates, and asks about its numbers. */
async function askForColumns(table: Table, format: TableFormat, job: Job, task: Task) {
  const { section, firstDateIndex } = createUntitledSection(table, format);
  const { columns } = section;
  if (format.positions && hasAny(columns, MEASURE_FIELDS)) return section;

  const [date = columns[firstDateIndex]] = unnamedWith(section, isDate);
  if (date && !hasAny(columns, ['date'])) date.field = 'date';
  const [time] = unnamedWith(section, isClock);
  if (time && !hasAny(columns, ['time'])) time.field = 'time';

  const long = await findLongColumns(section, job);
  if (long) return widen(section, long, job, task);
  await askAbout(unnamedNumbers(section), section, job);
  return section;
}

/** With a title such as "Weight Ana", unless another column is known to be the weight. */
function doubtfulColumns(section: Section): Column[] {
  const lackingIn = ({ title }: Column) =>
    mentionedFields(title).filter(
      (field) => !hasAny(section.columns, [field]) && COLUMN_CHOICES.some((each) => each === field),
    );
  const doubtful = unnamedNumbers(section).filter((column) => lackingIn(column).length > 0);
  return doubtful.flatMap(lackingIn).some((field) => MEASURE_FIELDS.includes(field))
    ? doubtful
    : [];
}

const isUnderstood = ({ columns }: Section) =>
  hasAny(columns, [...MEASURE_FIELDS, ...SLEEP_FIELDS, 'end']) &&
  hasAny(columns, ['systolic']) === hasAny(columns, ['diastolic']);

function reportRowsAboveHeader({ rows }: Table, [firstSection]: Section[], { findings }: Job) {
  const rowsAbove = rows.filter(({ line }) => firstSection && line < firstSection.line);
  for (const { line } of rowsAbove.filter(isMeasurementRow)) findings.skip(line, 'aboveHeader');
}

/** The sections to read, once the user has named the columns that their titles leave open. */
export async function settleColumns(
  titled: Section[],
  table: Table,
  format: TableFormat,
  job: Job,
  task: Task,
) {
  const sections: Section[] = [];
  for (const section of titled) {
    const mayBeLong =
      !format.app &&
      (!isUnderstood(section) || namesSeveralMeasures(section)) &&
      hasAny(section.columns, ['date']);
    const long = mayBeLong && (await findLongColumns(section, job));
    if (long) {
      sections.push(await widen(section, long, job, task));
      continue;
    }
    const doubtful = format.app ? [] : doubtfulColumns(section);
    if (isUnderstood(section)) await askAbout(doubtful, section, job);
    else if (doubtful.length > 0) await askAbout(unnamedNumbers(section), section, job);
    else continue;
    sections.push(section);
  }
  if (sections.length === 0) return [await askForColumns(table, format, job, task)];
  if (!format.app) reportRowsAboveHeader(table, titled, job);
  return sections;
}

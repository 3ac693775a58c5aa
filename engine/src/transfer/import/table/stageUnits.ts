import { parseDecimal } from '@abt/core';
import type { Job } from '../job';
import type { Column } from './columns';
import { formatExamples, getSampleValues, type Section } from './sections';
import type { Field } from './vocabulary';

type DurationUnit = 'h' | 'min';

/** The unit of each sleep stage, for values whose column title and cell have none. */
export type StageUnits = Record<'deep' | 'light' | 'rem' | 'awake', DurationUnit>;

export const STAGES_IN_MINUTES: StageUnits = {
  deep: 'min',
  light: 'min',
  rem: 'min',
  awake: 'min',
};

/** Up to this value, the duration of a stage can be in hours. */
const MAX_STAGE_HOURS = 12;

const findUnitlessColumns = ({ columns }: Section, fields: Field[]) =>
  columns.filter(({ field, unit }) => field && fields.includes(field) && !unit);

const getDurations = (section: Section, columns: Column[]) =>
  columns
    .flatMap((column) => getSampleValues(section, column))
    .map((text) => parseDecimal(text) ?? NaN)
    .filter((value) => value > 0);

const canBeHours = (durations: number[]) =>
  durations.length > 0 && Math.max(...durations) <= MAX_STAGE_HOURS;

const askForUnit = (
  topic: 'stageUnit' | 'awakeUnit',
  columns: Column[],
  section: Section,
  job: Job,
): Promise<DurationUnit> =>
  job.ask({
    topic,
    line: section.line,
    example: columns
      .map((column) => `${column.title}: ${formatExamples(section, column)}`)
      .join('; '),
    options: ['h', 'min'],
  });

/** A table with sleep in hours often has the time awake in minutes, so it is resolved separately. */
async function resolveAwakeUnit(sleepUnit: DurationUnit, section: Section, job: Job) {
  const columns = findUnitlessColumns(section, ['awake']);
  const durations = getDurations(section, columns);
  if (!canBeHours(durations)) return 'min';

  const likelyUnit = durations.every(Number.isInteger) ? 'min' : 'h';
  return likelyUnit === sleepUnit ? likelyUnit : askForUnit('awakeUnit', columns, section, job);
}

export async function resolveStageUnits(section: Section, job: Job): Promise<StageUnits> {
  const sleepColumns = findUnitlessColumns(section, ['deep', 'light']);
  const sleepUnit = canBeHours(getDurations(section, sleepColumns))
    ? await askForUnit('stageUnit', sleepColumns, section, job)
    : 'min';
  const remDurations = getDurations(section, findUnitlessColumns(section, ['rem']));
  return {
    deep: sleepUnit,
    light: sleepUnit,
    rem: canBeHours(remDurations) ? sleepUnit : 'min',
    awake: await resolveAwakeUnit(sleepUnit, section, job),
  };
}

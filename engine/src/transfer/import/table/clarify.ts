import { BODY_LIMITS, groupBy, sorted } from '@abt/core';
import { forEachPaced, type Task } from '../../task';
import { resolveDateOrder, type OrderDependentDate } from '../dateOrder';
import type { Job } from '../job';
import { EVERYONE } from '../questions';
import { isBlank, isMassUnit, parseAmount, type MassUnit } from '../spelling/amounts';
import type { DateOrder } from '../spelling/dates';
import { parseTime } from '../spelling/times';
import type { Column } from './columns';
import { cellAt, type Row } from './rows';

// Each function settles one thing from what the table shows, or else asks.

const DATED_FIELDS = new Set(['date', 'day', 'time', 'start', 'end', 'bedTime', 'wakeTime']);

export async function settleDateOrder(
  sections: { columns: Pick<Column, 'index' | 'field'>[]; rows: Row[] }[],
  job: Job,
  task: Task,
): Promise<DateOrder> {
  const dates: OrderDependentDate[] = [];
  for (const { columns, rows } of sections) {
    const dated = columns.filter(({ field }) => field && DATED_FIELDS.has(field));
    await forEachPaced(task, rows, (row) => {
      for (const { index } of dated) {
        const text = cellAt(row, index);
        const date = parseTime(text)?.date;
        if (date?.mayVary) dates.push({ line: row.line, text, date });
      }
    });
  }

  return resolveDateOrder(dates, job.ask);
}

/** Hardly anyone weighs under 100 lb or over 150 kg. Between the two, either unit is likely. */
const LIKELY_KG_BELOW = 100;
const LIKELY_LB_ABOVE = 150;
const WEIGHTS_TO_JUDGE_BY = 1000;

/** The unit of the weights that name none. */
export async function settleMassUnit(
  rows: Row[],
  weight: Column,
  job: Job,
): Promise<MassUnit | undefined> {
  if (isMassUnit(weight.unit)) return weight.unit;
  if (/gewicht(?!.*pfund)/i.test(weight.title)) return 'kg';
  const bare = rows
    .filter(({ cells }) => cells[weight.index]?.trim())
    .slice(0, WEIGHTS_TO_JUDGE_BY)
    .flatMap((row) => {
      const amount = parseAmount(cellAt(row, weight.index));
      return amount && !amount.unit && amount.value > 0 ? { row, value: amount.value } : [];
    });
  const median = sorted(bare, (a, b) => a.value - b.value)[bare.length >> 1];
  if (!median) return undefined;

  const { row, value } = median;
  const isLikelyKg = value >= BODY_LIMITS.weightKg.min && value < LIKELY_KG_BELOW;
  if (job.units === 'metric' && isLikelyKg) return 'kg';
  if (job.units === 'imperial' && value > LIKELY_LB_ABOVE) return 'lb';
  return job.ask({
    topic: 'massUnit',
    line: row.line,
    example: cellAt(row, weight.index),
    options: ['kg', 'lb', 'st'],
  });
}

const MAX_PEOPLE = 12;

/** The rows of the person whose diary this is. */
export async function ownRows(rows: Row[], person: Column, job: Job): Promise<Row[]> {
  const byName = groupBy(rows, (row) => cellAt(row, person.index).replace(/[.,]0+$/, ''));
  const people = sorted(byName, ([, a], [, b]) => b.length - a.length).filter(
    ([name]) => !isBlank(name),
  );
  const [, second] = people;
  if (!second) return rows;
  const offered = people.slice(0, MAX_PEOPLE);
  const chosen = await job.ask({
    topic: 'person',
    line: second[1][0].line,
    example: person.title,
    rowCounts: [...offered.map(([, theirs]) => theirs.length), rows.length],
    options: [...offered.map(([name]) => name), EVERYONE],
  });
  if (chosen === EVERYONE) return rows;
  for (const [name, theirs] of byName) {
    if (name !== chosen) for (const { line } of theirs) job.findings.skip(line, 'otherPerson');
  }
  return byName.get(chosen) ?? [];
}

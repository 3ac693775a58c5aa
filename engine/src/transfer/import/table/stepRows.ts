import { getLocalDayNumber, groupBy } from '@abt/core';
import { forEachPaced, type Task } from '../../task';
import type { FileTime } from '../fileTime';
import type { Job } from '../job';
import { parseSteps } from '../spelling/amounts';
import type { TableEntry } from './entry';
import type { TableFormat } from './formats';

/** Samsung's own total over all devices. */
const MERGED_COUNTER = -2;

interface StepRow {
  line: number;
  time: FileTime;
  steps: number;
  isMerged: boolean;
}

/** Gathers a table's steps, since several rows of a day can be its parts or rival totals. */
export function createStepRows(format: TableFormat, job: Job) {
  const rows: StepRow[] = [];

  function read({ line, text, time }: TableEntry): boolean {
    const steps = parseSteps(text('steps'));
    if (steps === null) return false;
    if (!time) job.findings.skip(line, 'unreadableTime');
    else if (Number.isNaN(steps)) job.findings.skip(line, 'unreadableNumber');
    else rows.push({ line, time, steps, isMerged: parseInt(text('counter')) === MERGED_COUNTER });
    return true;
  }

  async function areParts(days: [StepRow, ...StepRow[]][]) {
    const disputed = days.find((day) =>
      day.some(({ steps, time }) => steps !== day[0].steps || time.at !== day[0].time.at),
    );
    if (!disputed || format.hasDailyTotals) return false;
    const answer = await job.ask({
      topic: 'stepRows',
      line: disputed[0].line,
      example: disputed
        .slice(0, 3)
        .map(({ steps }) => steps)
        .join(' · '),
      options: ['add', 'largest'],
    });
    return answer === 'add';
  }

  async function finish(task: Task) {
    const days = [...groupBy(rows, ({ time }) => getLocalDayNumber(time)).values()];
    const shouldAdd = await areParts(days);
    await forEachPaced(task, days, (day) => {
      const combine = shouldAdd ? (a: number, b: number) => a + b : Math.max;
      const steps =
        day.find(({ isMerged }) => isMerged)?.steps ??
        day.reduce((total, row) => combine(total, row.steps), 0);
      job.findings.stepsOn(day[0].line, day[0].time).addTotal(steps);
    });
  }

  return { read, finish };
}

import { sorted } from '../lists';
import { sourceRank } from '../records/origin';
import type { ActivityDay } from './activityDay';

export interface DayCount {
  counted: ActivityDay;
  /** A source that lost although it counted more, as when the ring stayed at home. */
  higher: ActivityDay | null;
}

function overrules(report: ActivityDay, typed: ActivityDay): boolean {
  if (report.countedAt <= typed.countedAt) return false;
  return (
    report.source === 'device' || (report.source === 'healthStore' && report.steps > typed.steps)
  );
}

const mostStepsFirst = (a: ActivityDay, b: ActivityDay) =>
  b.steps - a.steps || (a.id < b.id ? -1 : 1);

/** Picks the one row of a date that counts. Sources see the same walk, so they are never added. */
export function dayCount(rows: readonly ActivityDay[]): DayCount | null {
  const typed = rows.find((row) => row.source === 'manual');
  const reports = sorted(
    rows.filter((row) => row.source !== 'manual' && row.steps > 0),
    mostStepsFirst,
  );
  const [counted = typed] = sorted(
    reports.filter((report) => !typed || overrules(report, typed)),
    (a, b) => sourceRank(a.source) - sourceRank(b.source) || mostStepsFirst(a, b),
  );
  if (!counted) return null;
  return { counted, higher: reports.find((report) => report.steps > counted.steps) ?? null };
}

/** Two sources rarely agree, so a smaller difference on an earlier day is not worth a notice. */
const MIN_MISSED_STEPS = 1000;

const hasMissedSteps = ({ counted, higher }: DayCount) =>
  counted.source !== 'manual' &&
  higher !== null &&
  higher.steps - counted.steps >= MIN_MISSED_STEPS;

/**
 * Returns the uncounted row to offer for `days`, which are sorted by date: that of the last day,
 * or else that of the latest day on which the counted source missed steps.
 */
export const findHigherCount = (days: readonly DayCount[]): ActivityDay | null =>
  days.at(-1)?.higher ?? days.filter(hasMissedSteps).at(-1)?.higher ?? null;

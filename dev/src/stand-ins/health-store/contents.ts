import { groupBy, HOUR_MS, mean, sorted, sum, type ReportedStage, type Span } from '@abt/core';
import type { HealthType } from '@abt/engine';

type Writer = 'phone' | 'watch' | 'scale' | 'cuff';

export interface HealthRecord extends Span {
  id: string;
  type: HealthType;
  writer: Writer;
  timeZone: string;
  /** Steps, kilograms, per cent, systolic mmHg or beats a minute. */
  value: number;
  diastolic?: number;
  stages?: (Span & { stage: ReportedStage })[];
}

interface LogEntry {
  record: HealthRecord;
  isDeletion: boolean;
  revision: number;
}

/** The records of a health store, and the log of their changes. */
export function createContents() {
  const recordsByType = new Map<HealthType, Map<string, HealthRecord>>();
  const log: LogEntry[] = [];
  const ofType = (type: HealthType) => {
    const records = recordsByType.get(type) ?? new Map<string, HealthRecord>();
    recordsByType.set(type, records);
    return records;
  };

  return {
    put(record: HealthRecord) {
      ofType(record.type).set(record.id, record);
      log.push({ record, isDeletion: false, revision: log.length + 1 });
    },
    remove(type: HealthType, id: string) {
      const record = ofType(type).get(id);
      ofType(type).delete(id);
      if (record) log.push({ record, isDeletion: true, revision: log.length + 1 });
    },
    /** Those that start within the span, earliest first. */
    within: (type: HealthType, span: Span = { start: -Infinity, end: Infinity }) =>
      sorted(
        [...ofType(type).values()].filter(({ start }) => start >= span.start && start < span.end),
        (a, b) => a.start - b.start,
      ),
    revision: () => log.length,
    /** As in the real stores, a record that has since been replaced or deleted is left out. */
    changesSince: (type: HealthType, revision: number) =>
      log
        .slice(revision)
        .filter(
          ({ record, isDeletion }) =>
            record.type === type && (isDeletion || ofType(type).get(record.id) === record),
        ),
  };
}

export type Contents = ReturnType<typeof createContents>;

const valuesOf = (records: readonly HealthRecord[]) => records.map(({ value }) => value);

/** Where phone and watch both counted an hour, the watch's count stands. */
export function stepTotal(records: readonly HealthRecord[]): number {
  const hours = groupBy(records, ({ start }) => Math.floor(start / HOUR_MS));
  return sum(
    [...hours.values()].map((ofHour) => {
      const byWatch = ofHour.filter(({ writer }) => writer === 'watch');
      return sum(valuesOf(byWatch.length > 0 ? byWatch : ofHour));
    }),
  );
}

/** All 0 for no records. */
export function heartRateRange(records: readonly HealthRecord[]) {
  const values = sorted(valuesOf(records), (a, b) => a - b);
  return { min: values[0] ?? 0, mean: mean(values) ?? 0, max: values.at(-1) ?? 0 };
}

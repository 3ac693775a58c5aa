import { sorted } from '@abt/core';

export type SkipReason =
  | 'unreadableTime'
  | 'unreadableNumber'
  | 'outOfRange'
  | 'inFuture'
  | 'noMeasurement'
  | 'noPressurePair'
  | 'sleepLength'
  | 'sleepWithoutTimes'
  | 'fatWithoutWeight'
  | 'repeatedWeight'
  | 'otherPerson'
  | 'extraCells'
  | 'aboveHeader'
  | 'valueLeftOut'
  | 'cutOff'
  | 'unknownFile';

export interface Skipped {
  file: string;
  reason: SkipReason;
  count: number;
  /** The first thousand. A JSON file counts entries, not lines. */
  lines: number[];
}

const LINES_KEPT = 1000;

export function createSkipList() {
  const groups = new Map<string, Skipped & { lastLine?: number }>();
  return {
    add(file: string, line: number, reason: SkipReason) {
      const key = `${reason} ${file}`;
      const group = groups.get(key) ?? { file, reason, count: 0, lines: [] };
      groups.set(key, group);
      if (group.lastLine === line) return;
      group.lastLine = line;
      group.count++;
      if (group.lines.length < LINES_KEPT) group.lines.push(line);
    },
    all: () =>
      [...groups.values()].map(({ lastLine, ...group }) => ({
        ...group,
        lines: sorted(group.lines, (a, b) => a - b),
      })),
  };
}

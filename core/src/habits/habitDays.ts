import type { CalendarDate } from '../time/calendar';
import { dayKindOn, planOn, type DayKind } from './schedule';
import type { UserHabit } from './userHabit';

export type CheckMethod = 'manual' | 'auto';

export interface HabitDay {
  date: CalendarDate;
  kind: DayKind;
  /** Null while the day is not checked. */
  method: CheckMethod | null;
  /** What the habit's metric came to. */
  measured: number | null;
  /** When the check by hand was made. */
  madeOn: CalendarDate | null;
}

/** What is known of one habit, by date. */
export interface HabitEvidence {
  measured: ReadonlyMap<CalendarDate, number>;
  madeOn: ReadonlyMap<CalendarDate, CalendarDate>;
}

export function habitDay(habit: UserHabit, date: CalendarDate, evidence: HabitEvidence): HabitDay {
  const kind = dayKindOn(habit, date);
  if (kind === 'notAdopted') return { date, kind, method: null, measured: null, madeOn: null };
  const measured = evidence.measured.get(date) ?? null;
  const madeOn = evidence.madeOn.get(date) ?? null;
  const isMet =
    kind !== 'paused' && measured !== null && measured >= (planOn(habit, date).target ?? 0);
  const byHand = madeOn === null ? null : 'manual';
  return { date, kind, method: isMet ? 'auto' : byHand, measured, madeOn };
}

/** After a flight to the west, the day on which a check was made can lie ahead. */
export const canUndoCheck = ({ madeOn }: Pick<HabitDay, 'madeOn'>, today: CalendarDate): boolean =>
  madeOn !== null && madeOn >= today;

export const isOpenDay = ({ kind, method }: HabitDay): boolean => kind === 'due' && method === null;

/** A due day counts once it is checked or over. */
export const isCountedDay = ({ date, kind, method }: HabitDay, today: CalendarDate): boolean =>
  kind === 'due' && (method !== null || date < today);

export function tallyOfDays(days: readonly HabitDay[], today: CalendarDate) {
  const counted = days.filter((day) => isCountedDay(day, today));
  return { due: counted.length, checked: counted.filter(({ method }) => method).length };
}

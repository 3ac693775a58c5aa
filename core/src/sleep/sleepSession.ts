import { z } from 'zod';
import { integerIn } from '../numbers/limits';
import { correctableShape } from '../records/origin';
import { MINUTE_MS, type CalendarDate } from '../time/calendar';
import {
  instantSchema,
  localDate,
  offsetMinSchema,
  type Instant,
  type Moment,
} from '../time/moment';

export const MAX_SLEEP_MIN = 16 * 60;
export const STAGE_MIN_LIMITS = { min: 0, max: MAX_SLEEP_MIN };

export interface Span {
  start: Instant;
  end: Instant;
}

export interface SleepSpan extends Span {
  startOffsetMin: number;
  endOffsetMin: number;
}

interface MeasuredStages {
  deepMin: number | null;
  lightMin: number | null;
  awakeMin: number | null;
}

export const elapsedMin = ({ start, end }: Span): number => Math.round((end - start) / MINUTE_MS);

export const bedMoment = (span: SleepSpan): Moment => ({
  at: span.start,
  offsetMin: span.startOffsetMin,
});
export const wakeMoment = (span: SleepSpan): Moment => ({
  at: span.end,
  offsetMin: span.endOffsetMin,
});
export const wakeDate = (span: SleepSpan): CalendarDate => localDate(wakeMoment(span));

export type SleepFault = 'endNotAfterStart' | 'tooLong' | 'stagesExceedSession';

export function sleepFault(session: Span & MeasuredStages): SleepFault | null {
  if (session.end <= session.start) return 'endNotAfterStart';
  if (elapsedMin(session) > MAX_SLEEP_MIN) return 'tooLong';
  const stagedMin = (session.deepMin ?? 0) + (session.lightMin ?? 0) + (session.awakeMin ?? 0);
  return stagedMin > elapsedMin(session) ? 'stagesExceedSession' : null;
}

const stageMinSchema = integerIn(STAGE_MIN_LIMITS).nullable();

/** Stages are stored as they were given. `sleepStages` fills the gap. */
export const sleepSessionSchema = z
  .object({
    ...correctableShape,
    start: instantSchema,
    startOffsetMin: offsetMinSchema,
    end: instantSchema,
    endOffsetMin: offsetMinSchema,
    deepMin: stageMinSchema,
    lightMin: stageMinSchema,
    awakeMin: stageMinSchema,
    /** A part of the light sleep. */
    remMin: stageMinSchema,
  })
  .superRefine((session, context) => {
    const fault = sleepFault(session);
    if (fault) context.addIssue({ code: 'custom', message: fault, path: ['end'] });
  });
export type SleepSession = z.infer<typeof sleepSessionSchema>;

export type SleepStages = Record<keyof MeasuredStages, number>;

/** Whatever is neither deep nor awake counts as light sleep. Null if no stage was given. */
export function sleepStages(session: Span & MeasuredStages): SleepStages | null {
  if ((session.deepMin ?? session.lightMin ?? session.awakeMin) === null) return null;
  const deepMin = session.deepMin ?? 0;
  const awakeMin = session.awakeMin ?? 0;
  return { deepMin, lightMin: elapsedMin(session) - deepMin - awakeMin, awakeMin };
}

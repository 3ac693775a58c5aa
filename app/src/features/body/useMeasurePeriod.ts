import { rangeOfPeriod, type BodyMeasure } from '@abt/core';
import { useToday } from '../../data/today';
import { usePeriod } from '../entries/usePeriod';
import { useMeasuredDates, useMeasureHistory } from './queries';

/** The period that a measure's chart shows, and its readings. It never opens on an empty chart. */
export function useMeasurePeriod(measure: BodyMeasure) {
  const dates = useMeasuredDates(measure);
  const month = rangeOfPeriod({ length: 'month', pagesBack: 0 }, useToday(), null);
  const initial = dates && dates.to < month.from ? 'all' : 'month';
  const period = usePeriod(['week', 'month', 'year', 'all'], initial, dates?.from ?? null);
  return { period, history: useMeasureHistory(measure, period.range) };
}

import { COMPOSITION_MEASURES, type BodyMeasure, type DateRange } from '@abt/core';
import { useEngineQuery } from '../../data/engine';

export const useWeightOverview = () =>
  useEngineQuery(['body', 'overview'], ({ body }) => body.overview());

/** From a measure's first value to its latest. */
export const useMeasuredDates = (measure: BodyMeasure) =>
  useEngineQuery(['body', 'dates', measure], async ({ body }): Promise<DateRange | null> => {
    const [first, latest] = await Promise.all([body.first(measure), body.latest(measure)]);
    return first && latest && { from: first.date, to: latest.date };
  });

export const useMeasureHistory = (measure: BodyMeasure, range: DateRange) =>
  useEngineQuery(['body', 'history', measure, range], ({ body }) => body.history(measure, range));

/** Each measure that was ever taken, with its own latest value. */
export const useLatestComposition = () =>
  useEngineQuery(['body', 'composition'], async ({ body }) => {
    const latest = await Promise.all(COMPOSITION_MEASURES.map(body.latest));
    return COMPOSITION_MEASURES.flatMap((measure, index) => {
      const measured = latest[index];
      return measured ? { measure, measured } : [];
    });
  });

import type { DateRange } from '@abt/core';
import { useEngineQuery } from '../../data/engine';

export const useSleepDays = (range: DateRange) =>
  useEngineQuery(['sleep', 'days', range], ({ sleep }) => sleep.daysWithin(range));

export const useFirstSleepDate = () =>
  useEngineQuery(['sleep', 'firstDate'], ({ sleep }) => sleep.firstDate());

export const useLatestSleepDay = () =>
  useEngineQuery(['sleep', 'latestDay'], ({ sleep }) => sleep.latestDay());

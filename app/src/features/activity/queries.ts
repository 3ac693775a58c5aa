import type { DateRange } from '@abt/core';
import { useEngineQuery } from '../../data/engine';

export const useWalkedDays = (range: DateRange) =>
  useEngineQuery(['activity', 'days', range], ({ activity }) => activity.daysWithin(range));

export const useFirstActivityDate = () =>
  useEngineQuery(['activity', 'firstDate'], ({ activity }) => activity.firstDate());

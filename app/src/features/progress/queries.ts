import { useEngineQuery } from '../../data/engine';

export const useOfferedWeek = () =>
  useEngineQuery(['progress', 'offer'], ({ progress }) => progress.offeredWeek());

export const useWeeklyReview = (weeksBack: number) =>
  useEngineQuery(['progress', 'review', weeksBack], ({ progress }) => progress.review(weeksBack));

import { MINUTE_MS } from '@abt/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { useEngine, useEngineQuery } from '../../data/engine';

/** While a week runs, sittings fall due by the clock alone. */
export function useLatestWeek() {
  const { measuringWeek } = useEngine();
  const { data } = useSuspenseQuery({
    queryKey: ['measuringWeek', 'latest'],
    queryFn: measuringWeek.latest,
    refetchInterval: ({ state }) => (state.data?.next ? MINUTE_MS : false),
  });
  // A new step brings parts with reads of their own. The old one stays up until they are ready.
  return useDeferredValue(data);
}

export const useWeek = (id: string) =>
  useEngineQuery(['measuringWeek', 'one', id], ({ measuringWeek }) => measuringWeek.find(id));

export const useEarlierWeeks = () =>
  useEngineQuery(['measuringWeek', 'earlier'], ({ measuringWeek }) => measuringWeek.earlier());

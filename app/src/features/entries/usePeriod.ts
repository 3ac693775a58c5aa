import { rangeOfPeriod, type CalendarDate, type Period, type PeriodLength } from '@abt/core';
import { useDeferredValue, useState } from 'react';
import { useToday } from '../../data/today';

/** `length` and `range` lag behind the choice until their data is read, so nothing flickers. */
export function usePeriod(
  lengths: readonly PeriodLength[],
  initial: PeriodLength,
  firstDate: CalendarDate | null,
) {
  const today = useToday();
  const [chosen, choose] = useState<Period>({ length: initial, pagesBack: 0 });
  const shown = useDeferredValue(chosen);
  const page = (pages: number) => () => choose({ ...chosen, pagesBack: chosen.pagesBack + pages });
  const hasEarlier = firstDate !== null && firstDate < rangeOfPeriod(chosen, today, firstDate).from;
  return {
    lengths,
    length: shown.length,
    range: rangeOfPeriod(shown, today, firstDate),
    chosenLength: chosen.length,
    chooseLength: (length: PeriodLength) => choose({ length, pagesBack: 0 }),
    goEarlier: hasEarlier ? page(1) : null,
    goLater: chosen.pagesBack > 0 ? page(-1) : null,
  };
}

export type PeriodControl = ReturnType<typeof usePeriod>;

import type { CalendarDate } from '@abt/core';
import { useDeferredValue, useState } from 'react';
import { useToday } from '../../data/today';

interface TableStart {
  /** Undefined while the table starts at its latest entry. */
  maxDate?: CalendarDate;
  /** The list's key, so that it returns to its top even when the same date is chosen again. */
  jumpCount: number;
}

/** Where a table starts. It lags behind the choice until the rows are read, so nothing flickers. */
export function useTableStart() {
  const today = useToday();
  const [chosen, setChosen] = useState<TableStart>({ jumpCount: 0 });
  const goToDate = (date: CalendarDate) =>
    setChosen(({ jumpCount }) => ({
      maxDate: date < today ? date : undefined,
      jumpCount: jumpCount + 1,
    }));
  return { ...useDeferredValue(chosen), goToDate };
}

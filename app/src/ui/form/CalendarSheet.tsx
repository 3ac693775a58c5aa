import { startOfMonth, type CalendarDate } from '@abt/core';
import { useState } from 'react';
import { useToday } from '../../data/today';
import { Card } from '../Card';
import { Sheet } from '../overlay/Sheet';
import { useCloseSheet } from '../overlay/sheets';
import { space } from '../theme';
import { CalendarDays } from './calendar/CalendarDays';
import { CalendarGrid } from './calendar/CalendarGrid';
import { CalendarHeader } from './calendar/CalendarHeader';
import type { CalendarView } from './calendar/views';

interface Props {
  title: string;
  date: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** Picks any date up to today. */
export function CalendarSheet({ title, date, onPick }: Props) {
  const today = useToday();
  const close = useCloseSheet();
  const [view, setView] = useState<CalendarView>('days');
  const [chosenMonth, setChosenMonth] = useState(date);
  const month = startOfMonth(chosenMonth < today ? chosenMonth : today);

  const pickDate = (pickedDate: CalendarDate) => {
    onPick(pickedDate);
    close();
  };
  const pickMonth = (pickedMonth: CalendarDate) => {
    setChosenMonth(pickedMonth);
    setView(view === 'years' ? 'months' : 'days');
  };

  return (
    <Sheet title={title}>
      <Card style={{ padding: space.sm }}>
        <CalendarHeader
          view={view}
          month={month}
          onViewChange={setView}
          onMonthChange={setChosenMonth}
        />
        {view === 'days' ? (
          <CalendarDays month={month} selectedDate={date} onPick={pickDate} />
        ) : (
          <CalendarGrid view={view} month={month} onPick={pickMonth} />
        )}
      </Card>
    </Sheet>
  );
}

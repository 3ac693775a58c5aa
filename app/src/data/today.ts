import type { CalendarDate } from '@abt/core';
import { requiredContext } from '../ui/requiredContext';

/** Follows midnight and journeys. */
export const [TodayContext, useToday] = requiredContext<CalendarDate>('Today');

import { z } from 'zod';
import { idSchema } from '../records/id';
import { calendarDateSchema } from '../time/calendar';

export const habitCheckSchema = z.object({
  id: idSchema,
  userHabitId: idSchema,
  date: calendarDateSchema,
});

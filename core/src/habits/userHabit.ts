import { z } from 'zod';
import { idSchema } from '../records/id';

export const userHabitSchema = z.object({ id: idSchema, habitId: idSchema });

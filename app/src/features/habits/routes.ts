import { HabitScreen } from './HabitScreen';
import { TipScreen } from './TipScreen';

export const habitsRoutes = { Habit: HabitScreen, Tip: TipScreen };

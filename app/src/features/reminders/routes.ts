import { AlarmsScreen } from './AlarmsScreen';

export const remindersRoutes = { Alarms: AlarmsScreen };

import { SleepEntriesScreen } from './SleepEntries';
import { SleepScreen } from './SleepScreen';

export const sleepRoutes = { Sleep: SleepScreen, SleepEntries: SleepEntriesScreen };

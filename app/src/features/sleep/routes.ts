import { SleepScreen } from './SleepScreen';

export const sleepRoutes = { Sleep: SleepScreen };

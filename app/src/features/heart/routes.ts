import { HeartScreen } from './HeartScreen';
import { PressureEntriesScreen } from './PressureEntries';

export const heartRoutes = { Heart: HeartScreen, PressureEntries: PressureEntriesScreen };

import { ActivityScreen } from './ActivityScreen';
import { StepEntriesScreen } from './StepEntries';

export const activityRoutes = { Activity: ActivityScreen, StepEntries: StepEntriesScreen };

import { ImportScreen, RestoreScreen } from './FileScreen';

export const transferRoutes = { Import: ImportScreen, Restore: RestoreScreen };

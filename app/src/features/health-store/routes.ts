import { HeartRateEntriesScreen } from './HeartRateEntries';

export const healthStoreRoutes = { HeartRateEntries: HeartRateEntriesScreen };

import { AddDeviceScreen } from './AddDeviceScreen';
import { HeldReadingsScreen } from './HeldReadingsScreen';

export const devicesRoutes = { AddDevice: AddDeviceScreen, HeldReadings: HeldReadingsScreen };

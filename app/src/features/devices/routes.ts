import { AddDeviceScreen } from './AddDeviceScreen';
import { ChooseSlotScreen } from './ChooseSlotScreen';
import { HeldReadingsScreen } from './HeldReadingsScreen';

export const devicesRoutes = {
  AddDevice: AddDeviceScreen,
  ChooseSlot: ChooseSlotScreen,
  HeldReadings: HeldReadingsScreen,
};

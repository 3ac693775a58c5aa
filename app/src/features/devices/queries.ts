import { useEngineQuery } from '../../data/engine';

export const usePairedDevices = () =>
  useEngineQuery(['devices', 'paired'], ({ devices }) => devices.paired());

export const useBluetoothState = () =>
  useEngineQuery(['devices', 'bluetooth'], ({ devices }) => devices.bluetoothState());

export const useHeldReadings = () =>
  useEngineQuery(['devices', 'held'], ({ devices }) => devices.held());

export const useSlotOptions = (bleId: string) =>
  useEngineQuery(['devices', 'slotOptions', bleId], ({ devices }) => devices.getSlotOptions(bleId));

/** The `bleId` of the first device that has slots to choose from, or null. */
export const useUnboundBleId = () =>
  useEngineQuery(['devices', 'unboundBleId'], async ({ devices }) => {
    for (const { bleId } of await devices.paired()) {
      if ((await devices.getSlotOptions(bleId)).length > 0) return bleId;
    }
    return null;
  });

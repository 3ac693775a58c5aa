import { useEngineQuery } from '../../data/engine';

export const usePairedDevices = () =>
  useEngineQuery(['devices', 'paired'], ({ devices }) => devices.paired());

export const useBluetoothState = () =>
  useEngineQuery(['devices', 'bluetooth'], ({ devices }) => devices.bluetoothState());

export const useHeldReadings = () =>
  useEngineQuery(['devices', 'held'], ({ devices }) => devices.held());

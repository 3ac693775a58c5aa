import type { GattAttribute } from './port';

/** The long form of a number that the Bluetooth SIG has assigned. */
export const gattUuid = (assigned: number) =>
  `${assigned.toString(16).padStart(8, '0')}-0000-1000-8000-00805f9b34fb`;

export const gattAttribute = (service: number, characteristic: number): GattAttribute => ({
  service: gattUuid(service),
  characteristic: gattUuid(characteristic),
});

export const isSameAttribute = (a: GattAttribute, b: GattAttribute) =>
  a.service === b.service && a.characteristic === b.characteristic;

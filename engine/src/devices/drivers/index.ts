import { DEVICE_NAME_MAX_LENGTH } from '@abt/core';
import { bloodPressure } from './bloodPressure';
import { colmiRing } from './colmiRing';
import type { Driver, DriverId } from './driver';
import { miScaleV1, miScaleV2 } from './miScale';
import { pineTime } from './pineTime';
import { standardScale } from './standardScale';

/** The keys are part of every reading's id, so they can never be renamed. */
export const DRIVERS: Record<DriverId, Driver> = {
  bloodPressure,
  standardScale,
  miScaleV1,
  miScaleV2,
  colmiRing,
  pineTime,
};

/** What follows from a device's driver and its advertised name. The label may be empty. */
export function traitsOf({ driver, name }: { driver: DriverId; name: string }) {
  const { type, label, userQuestion } = DRIVERS[driver];
  return {
    type,
    label: (label?.(name) ?? name).replaceAll('_', ' ').trim().slice(0, DEVICE_NAME_MAX_LENGTH),
    userQuestion: userQuestion?.(name) ?? null,
  };
}

export const findDriver = (isIt: (driver: Driver) => boolean) =>
  (Object.keys(DRIVERS) as DriverId[]).find((id) => isIt(DRIVERS[id]));

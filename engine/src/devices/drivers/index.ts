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

export const findDriver = (isIt: (driver: Driver) => boolean) =>
  (Object.keys(DRIVERS) as DriverId[]).find((id) => isIt(DRIVERS[id]));

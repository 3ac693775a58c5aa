import type { Context } from '../context';
import { devices } from './tables';

export * as packets from './decoders';

export interface DevicesPorts {}

export function createDevices({ db }: Context, _ports: DevicesPorts) {
  return {
    /** Every device that a record may name, paired with this phone or not. */
    known: () => db.select().from(devices).all(),
  };
}

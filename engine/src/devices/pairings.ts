import { deriveId } from '@abt/core';
import { eq } from 'drizzle-orm';
import { findRecords } from '../store/records';
import type { Transaction } from '../writes/commit';
import { saveRecords } from '../writes/edit';
import { traitsOf } from './drivers';
import { pairings, type Pairing } from './tables';

/** Named in `Change.local` when a pairing, its status or a held reading has changed. */
export const DEVICES_CHANGED = 'devices';

/** Who the user is on a shared device. Nulls leave that to the first reading, or register anew. */
export type DeviceUser = Pick<Pairing, 'slot' | 'consentCode'>;

export async function addPairing(
  tx: Transaction,
  { bleId, name, driver }: Pick<Pairing, 'bleId' | 'name' | 'driver'>,
  user: Partial<DeviceUser>,
) {
  // Not from the address, which differs from phone to phone.
  const deviceId = deriveId('device', driver, name);
  const [known] = await findRecords(tx, 'device', [deviceId]);
  const { type, label } = traitsOf({ driver, name });
  if (!known && label) await saveRecords(tx, 'device', [{ id: deviceId, type, name: label }]);
  await removePairing(tx, bleId);
  await tx.db.insert(pairings).values({ bleId, name, driver, deviceId, memory: {}, ...user });
}

export async function updatePairing(tx: Transaction, bleId: string, changes: Partial<Pairing>) {
  await tx.db.update(pairings).set(changes).where(eq(pairings.bleId, bleId));
  tx.touchLocal(DEVICES_CHANGED);
}

export async function removePairing(tx: Transaction, bleId: string) {
  await tx.db.delete(pairings).where(eq(pairings.bleId, bleId));
  tx.touchLocal(DEVICES_CHANGED);
}

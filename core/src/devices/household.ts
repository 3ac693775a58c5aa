// Households share scales and cuffs, so not every reading that arrives is the user's.

export type ReadingOwner = 'user' | 'someoneElse' | 'unknown';

/** What the user has said about the user slots of one device. */
export interface SlotClaims {
  slot: number | null;
  foreignSlots: number[];
}

export function ownerOfSlot(slot: number, claims: SlotClaims): ReadingOwner {
  if (slot === claims.slot) return 'user';
  return claims.slot !== null || claims.foreignSlots.includes(slot) ? 'someoneElse' : 'unknown';
}

export const FAMILIAR_WEIGHT_DAYS = 14;
const FAMILIAR_WITHIN_KG = 5;

export const isFamiliarWeight = (weightKg: number, knownKg: readonly number[]): boolean =>
  knownKg.some((known) => Math.abs(known - weightKg) <= FAMILIAR_WITHIN_KG + 1e-9);

import { deriveId, MINUTE_MS, type Instant } from '@abt/core';

/** A device that is still awake is connected to again within this time. */
const REPEAT_WITHIN_MS = 2 * MINUTE_MS;

/**
 * Ids for the records of one device that carry no time. Their arrival tells them apart, except
 * when the next connection brings the same bytes straight away.
 */
export function createTimelessIds() {
  const heard = new Map<string, { firstAt: Instant; lastAt: Instant }>();
  const inTransfer = new Map<string, number>();
  return {
    beginTransfer: () => inTransfer.clear(),
    next(idOfBytes: string, at: Instant) {
      const before = heard.get(idOfBytes);
      const firstAt = before && at - before.lastAt <= REPEAT_WITHIN_MS ? before.firstAt : at;
      const occurrence = (inTransfer.get(idOfBytes) ?? 0) + 1;
      heard.set(idOfBytes, { firstAt, lastAt: at });
      inTransfer.set(idOfBytes, occurrence);
      return deriveId(idOfBytes, firstAt, occurrence);
    },
  };
}

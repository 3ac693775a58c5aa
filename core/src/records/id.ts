import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/**
 * The id of something that exists once, so that every phone arrives at the same one. It is hashed
 * because a key can hold measured values, and an id outlives its record as a tombstone.
 */
export const deriveId = (...naturalKey: readonly (string | number | null)[]): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(naturalKey))).subarray(0, 12));

import { createHmac, hash, randomBytes } from 'node:crypto';

export const randomSecret = (bytes = 32): string => randomBytes(bytes).toString('base64url');

export const sha256 = (text: string): string => hash('sha256', text, 'base64url');

/** For values that could be guessed from a plain hash: short codes, mailboxes, IP addresses. */
export const keyedHash = (secret: string, text: string): string =>
  createHmac('sha256', secret).update(text).digest('base64url');

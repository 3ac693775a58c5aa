import { DAY_MS, HOUR_MS, MINUTE_MS } from '@abt/core';
import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Refusal } from '../refusal';
import { keyedHash } from '../secrets';
import type { Services } from '../services';
import { rateLimits } from './tables';

const RATES = {
  codesPerMailbox: { points: 5, periodMs: HOUR_MS },
  codesPerClient: { points: 30, periodMs: HOUR_MS },
  guessesPerClient: { points: 100, periodMs: HOUR_MS },
  tokensPerClient: { points: 300, periodMs: MINUTE_MS },
  pagesPerAccount: { points: 1200, periodMs: MINUTE_MS },
  rowsPerAccount: { points: 2_000_000, periodMs: DAY_MS },
};

/** Counts in the database, so that all instances share each limit. Refuses what goes over it. */
export async function limit(
  { db, settings }: Services,
  name: keyof typeof RATES,
  key: string,
  cost = 1,
): Promise<void> {
  const { points, periodMs } = RATES[name];
  const { consumedPoints, msBeforeNext } = await new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: periodMs / 1000,
  }).penalty(keyedHash(settings.SECRET, key), cost);

  if (consumedPoints > points) {
    throw new Refusal('tooMany', { 'retry-after': Math.ceil(msBeforeNext / 1000) });
  }
}

/** An IPv6 customer holds a whole /64. */
export function clientOf({ ip }: { ip: string }): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Many providers deliver `a.b+c@` to the mailbox of `ab@`. */
export const mailboxOf = (email: string): string => email.replace(/\+.*(?=@)|\.(?=.*@)/g, '');

import { isInFuture, type Instant } from '@abt/core';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Transaction } from '../writes/commit';

export const typedOrigin = ({ randomId }: Context) =>
  ({ id: randomId(), source: 'manual', deviceId: null, edited: false }) as const;

export function refuseFuture({ now }: Transaction, at: Instant): void {
  if (isInFuture(at, now)) throw new Refusal('inFuture');
}

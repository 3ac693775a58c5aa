import { isNewer, stampOfReport, type Stamp } from '@abt/core';
import type { Transaction } from '../writes/commit';

// A held reading has the same id on every phone, so the account may already have its record,
// usually with `updatedAt` 0. Releasing the reading here, and reverting that, must both lose to that
// record, even if it was a release too. These versions are therefore ordered in `writerId`: behind a
// prefix that sorts below every phone's writer id and above an imported copy (`importStamp.ts`), by
// a rank that starts lower the later the first release is.

const RELEASE_WRITER_PATTERN = /^-r(\d+)-(.+)$/;

/** The difference to any timestamp has 14 digits, so ranks compare correctly as text. */
const RANK_BASE = 9e13;

/** Returns the stamp for a release, or its reversal, that replaces the version `previous`. */
export function createReleaseStamp({ now, writerId }: Transaction, previous?: Stamp): Stamp {
  const previousRank = previous && RELEASE_WRITER_PATTERN.exec(previous.writerId)?.[1];
  const rank = previousRank ? Number(previousRank) + 1 : RANK_BASE - now;
  const stamp = { updatedAt: previous?.updatedAt ?? 0, writerId: `-r${rank}-${writerId}` };
  if (!previous || isNewer(stamp, previous)) return stamp;
  return { ...stamp, updatedAt: stampOfReport(previous) };
}

/** False once an edit or another phone's version has replaced the release of this process. */
export const isOwnRelease = ({ writerId }: Transaction, stamp: Stamp): boolean =>
  RELEASE_WRITER_PATTERN.exec(stamp.writerId)?.[2] === writerId;

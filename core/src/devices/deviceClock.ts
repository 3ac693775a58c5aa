import { DAY_MS, MINUTE_MS } from '../time/calendar';
import { isInFuture, wallClockOf, type Moment, type WallClock } from '../time/moment';
import { momentAt, momentOfWallClock } from '../time/zone';

/** What a device's clock showed at a moment on the phone. */
export interface ClockCheck {
  shown: WallClock;
  moment: Moment;
}

/** Some devices drop the seconds, and all drift a little. */
const TOLERANCE_MS = 2 * MINUTE_MS;

/** An older stamp is more likely the date that a clock starts from after a change of batteries. */
const OLDEST_BELIEVED_MS = 2 * 365 * DAY_MS;

export const isClockWrong = ({ shown, moment }: ClockCheck): boolean =>
  Math.abs(shown - wallClockOf(moment)) > TOLERANCE_MS;

/**
 * When a record was really taken, or null if its stamp cannot be believed. `wrongClocks` are the
 * times that the device was found to show before it was set, newest first: a transfer that breaks
 * off leaves records of the old clock behind on a device that now shows the right time.
 */
export function momentOfStamp(
  stamp: WallClock,
  wrongClocks: readonly ClockCheck[],
  { now, timeZone }: { now: Moment; timeZone: string },
): Moment | null {
  const isFromAfter = ({ moment }: ClockCheck) =>
    stamp >= wallClockOf(moment) - MINUTE_MS && stamp <= wallClockOf(now) + TOLERANCE_MS;
  const check = wrongClocks.find((each) => isFromAfter(each) || stamp <= each.shown + MINUTE_MS);
  const moment =
    check && !isFromAfter(check)
      ? momentAt(check.moment.at - Math.max(0, check.shown - stamp), timeZone)
      : momentOfWallClock(stamp, timeZone);
  return isInFuture(moment.at, now.at) || moment.at < now.at - OLDEST_BELIEVED_MS ? null : moment;
}

import { DAY_MS, MINUTE_MS } from '../time/calendar';
import { isInFuture, type Moment } from '../time/moment';
import { momentAt, momentOfWallClock } from '../time/zone';

/** What a clock without a zone shows, passed through `Date.UTC`. */
export type WallClock = number;

export const wallClockOf = ({ at, offsetMin }: Moment): WallClock => at + offsetMin * MINUTE_MS;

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

export interface DeviceClock {
  /** From this connection. Null if the clock cannot be read. */
  current: ClockCheck | null;
  /** The last wrong time that an earlier connection found and put right. */
  corrected: ClockCheck | null;
}

/** A transfer that breaks off leaves records of the old clock behind on a device with a new one. */
function clockThatStamped(stamp: WallClock, { current, corrected }: DeviceClock) {
  const hadReached = (check: ClockCheck) => stamp <= check.shown + TOLERANCE_MS;
  const isSinceCorrection = !corrected || stamp >= wallClockOf(corrected.moment) - TOLERANCE_MS;
  if (current && hadReached(current) && (isSinceCorrection || isClockWrong(current))) {
    return current;
  }
  return corrected && hadReached(corrected) ? corrected : null;
}

/** When a record was really taken, or null if its stamp cannot be believed. */
export function momentOfStamp(
  stamp: WallClock,
  clock: DeviceClock,
  { now, timeZone }: { now: number; timeZone: string },
): Moment | null {
  const check = clockThatStamped(stamp, clock);
  const moment =
    check && isClockWrong(check)
      ? momentAt(check.moment.at - Math.max(0, check.shown - stamp), timeZone)
      : momentOfWallClock(stamp, timeZone);
  return isInFuture(moment.at, now) || moment.at < now - OLDEST_BELIEVED_MS ? null : moment;
}

import type { Clock } from '@abt/engine';
import type * as Localization from 'expo-localization';

const ZONE_FRESH_MS = 1000;

/**
 * Hermes on iOS may reject a `timeZone` that `NSTimeZone.knownTimeZoneNames` omits, such as
 * Asia/Kolkata or US/Pacific. Resolving the default time zone adds it to the accepted names.
 */
function registerSystemTimeZone() {
  new Intl.DateTimeFormat().resolvedOptions();
}

/** Asks the phone for its zone, since Hermes keeps the one that the app started in. */
export function createClock(
  localization: Pick<typeof Localization, 'getCalendars'>,
  now: () => number,
): Clock {
  let known = { zone: 'UTC', at: -Infinity };
  return {
    now,
    timeZone() {
      if (Math.abs(now() - known.at) > ZONE_FRESH_MS) {
        const zone = localization.getCalendars()[0].timeZone ?? known.zone;
        if (zone !== known.zone) registerSystemTimeZone();
        known = { zone, at: now() };
      }
      return known.zone;
    },
  };
}

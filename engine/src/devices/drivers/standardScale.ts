import {
  continuesWeighing,
  decodeCompositionFrame,
  decodeWeightFrame,
  weighingOf,
  type ScaleFrame,
} from '../decoders';
import { gattAttribute } from '../gatt';
import type { Packet } from '../inbox';
import { bloodPressure } from './bloodPressure';
import { clockOn, receive } from './common';
import type { Driver, Report } from './driver';
import { hasMiHistory, miScaleV1, miScaleV2 } from './miScale';
import { introduceUser, isBeurerScale, signInToScale, USER_CONTROL } from './scaleUsers';

const WEIGHT = gattAttribute(0x181d, 0x2a9d);
const COMPOSITION = gattAttribute(0x181b, 0x2a9c);
const DATE_TIME = gattAttribute(0x181d, 0x2a08);
const MEASUREMENTS = [WEIGHT, COMPOSITION];

/** Reports a weight as soon as it is known, and its composition when that follows. */
function createWeighingReporter() {
  let frames: ScaleFrame[] = [];
  let identity: number[] = [];
  return ({ from, bytes }: Packet): Report => {
    const frame = (from === WEIGHT ? decodeWeightFrame : decodeCompositionFrame)(bytes);
    if (!frame || !continuesWeighing(frames, frame)) {
      frames = [];
      identity = [];
    }
    const wasReported = weighingOf(frames) !== null;
    if (frame) {
      frames = [...frames, frame];
      identity = [...identity, ...bytes];
    }
    const reading = weighingOf(frames);
    if (!reading || !wasReported) return { type: 'record', reading, identity };
    const { takenAt, userId, weightKg, ...composition } = reading;
    return { type: 'composition', composition };
  };
}

export const standardScale: Driver = {
  type: 'scale',
  sleeps: true,
  mayReportSlots: true,
  // Xiaomi puts layouts of its own behind the same UUIDs.
  matches: (advert) =>
    MEASUREMENTS.some(({ service }) => advert.services.includes(service)) &&
    ![miScaleV1, miScaleV2, bloodPressure].some((other) => other.matches(advert)),
  fits: (link) => MEASUREMENTS.some(link.has) && !hasMiHistory(link),
  userQuestion: (name) => (isBeurerScale(name) ? { ask: 'consent' } : null),

  async *read(link, session) {
    const clock = clockOn(link, { dateTime: DATE_TIME });
    yield* clock.report();
    await clock.set(session.now());

    const inbox = link.subscribe(...MEASUREMENTS.filter(link.has));
    if (link.has(USER_CONTROL)) {
      yield* signInToScale(link, session);
      // Stored weighings follow the consent at once, and must not wait for this or fail with it.
      void Promise.allSettled([introduceUser(link, session)]);
    }
    yield* receive(link, inbox, createWeighingReporter());
  },
};

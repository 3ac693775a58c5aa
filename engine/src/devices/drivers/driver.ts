import type { Device, Instant, Moment, Profile, WallClock } from '@abt/core';
import type { TrackedDay, TrackedNight } from '../decoders';
import type { Composition, CuffReading, ScaleReading } from '../decoders/reading';
import type { Link } from '../link';
import type { Advert } from '../port';

/** A user slot on a scale, and the code that opens it. */
interface ScaleConsent {
  slot: number;
  code: number;
}

/** What a driver keeps from one connection to the next. */
export interface DriverMemory {
  /** Xiaomi: the bookmark under which the scale notes what this phone has fetched. */
  clientId?: number;
  /** Xiaomi: weighings that arrived live and will come again with the history. */
  heardLive?: Pick<ScaleReading, 'takenAt' | 'weightKg'>[];
  /** Colmi: when the steps of every day last arrived in full. */
  stepsFetchedAt?: Instant;
}

/** Each report is saved before the driver goes on. */
export type Report =
  /** One record of a cuff or scale. `identity` is what it will have in common with a repeat. */
  | { type: 'record'; reading: CuffReading | ScaleReading | null; identity: Iterable<number> }
  /** Completes the record just before it. */
  | { type: 'composition'; composition: Composition }
  | { type: 'day'; day: TrackedDay }
  /** A counter of today's steps, with no date of its own. */
  | { type: 'stepCounter'; steps: number }
  | { type: 'night'; night: TrackedNight }
  | { type: 'battery'; batteryPct: number | null }
  /** What the device's clock showed before it was set. */
  | { type: 'clock'; shown: WallClock }
  | { type: 'registered'; consent: ScaleConsent }
  | { type: 'remember'; memory: DriverMemory }
  /** The device has nothing more for now. The driver may listen on. */
  | { type: 'caughtUp' };

export interface DriverSession {
  name: string;
  consent: ScaleConsent | null;
  memory: DriverMemory;
  profile: Profile | null;
  now: () => Moment;
  /** Of 32 bits. */
  randomNumber: () => number;
}

/** What to ask before pairing: which of these slots is the user's, or whether they have a code. */
type UserQuestion = { ask: 'slot'; slots: number[] } | { ask: 'consent' };

export type DriverId =
  'bloodPressure' | 'standardScale' | 'miScaleV1' | 'miScaleV2' | 'colmiRing' | 'pineTime';

export interface Driver {
  type: Device['type'];
  /** The radio is on only after a measurement, so waiting for it in the background is cheap. */
  sleeps: boolean;
  /** Whether the protocol's records can carry a user id. */
  mayReportSlots?: boolean;
  /** Whether a reading can be critical. Such a device is read even while commits fail. */
  mayRaiseWarning?: boolean;
  matches: (advert: Advert) => boolean;
  /** What people call the device, where its advertised name would not tell them. */
  label?: (name: string) => string;
  /** Confirms the match once connected. */
  fits: (link: Link) => boolean;
  userQuestion?: (name: string) => UserQuestion | null;
  read: (link: Link, session: DriverSession) => AsyncGenerator<Report, void>;
}

/** The device answered, and will send nothing until the user has acted. */
export class DeviceRefusal extends Error {
  constructor(readonly reason: 'noFreeSlot' | 'consentRefused') {
    super(reason);
  }
}

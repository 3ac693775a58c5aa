import { momentOfWallClock } from '@abt/core';
import { createSimulatedAppState } from '@abt/dev/src/stand-ins/appState';
import { createMovableClock } from '@abt/dev/src/stand-ins/clock';
import { createSimulatedPhone } from '@abt/dev/src/stand-ins/simulatedPhone';
import { createEngine } from '@abt/engine';
import { openTestDatabase } from './sqlite';

const PERSON = {
  sex: 'male',
  birthDate: '1990-04-01',
  heightCm: 180,
  units: 'metric',
  weightKg: null,
};

/**
 * The real engine on real SQLite, with a clock that stands still. `now` is local time, `profile:
 * null` leaves onboarding undone, and further options go to the stand-ins.
 */
export async function bootPhone({
  now = '2027-03-10T18:00',
  timeZone = 'Europe/Berlin',
  profile = {},
  ...setup
} = {}) {
  const clock = createMovableClock(() => 0, { aheadMs: 0, timeZone });
  const moment = (localTime) => momentOfWallClock(Date.parse(`${localTime}Z`), clock.timeZone());
  const setTime = (localTime) => clock.moveTo(moment(localTime).at);
  setTime(now);

  const remembered = new Map();
  const errors = [];
  const phone = createSimulatedPhone({
    sql: await openTestDatabase(),
    clock,
    appState: createSimulatedAppState(),
    storage: {
      getItem: (key) => remembered.get(key) ?? null,
      setItem: (key, value) => remembered.set(key, value),
    },
    reportError: (error) => errors.push(error),
    ...setup,
  });
  const engine = await createEngine(phone.ports);
  if (profile) await engine.profile.create({ ...PERSON, ...profile });
  return { ...phone, engine, errors, moment, setTime };
}

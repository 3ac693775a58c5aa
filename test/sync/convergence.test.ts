import { activityDayId, DAY_MS, isNewer, MINUTE_MS } from '@abt/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connectPhone, loseReply, loseRequest, newEmail } from '../account/support/phones';
import { backend, syncInTurn, useBackend } from '../account/support/scene';
import { pressure, reportedSteps } from '../support/entries';
import { importFile } from '../transfer/support';

useBackend();

const { SYNC_RUNS = 5, SYNC_SEED = 1 } = process.env;

const DATES = ['2025-01-01', '2025-01-02', '2025-01-03'];
const CLOCK_ERRORS = [-365 * DAY_MS, -5 * MINUTE_MS, 0, 0, 1, 365 * DAY_MS];

const pick = (items, number) => items[number % items.length];

/** Each gives the key of what it will write, and the write. */
const WRITES = {
  add: ({ engine }, number) => [
    null,
    () =>
      engine.heart.add(pressure({ at: number * DAY_MS, offsetMin: 0 }, 100 + (number % 70), 70)),
  ],
  edit: ({ engine }, number, id) => [
    `pressureReading ${id}`,
    () => engine.heart.edit(id, { note: String(number) }),
  ],
  remove: ({ engine }, _, id) => [`pressureReading ${id}`, () => engine.heart.remove(id)],
  setGoal: ({ engine }, number) => [
    'profile profile',
    () => engine.profile.update({ stepGoal: 1000 + number }),
  ],
  typeSteps({ engine }, number) {
    const date = pick(DATES, number);
    const id = activityDayId({ date, source: 'manual', deviceId: null });
    return [
      `activityDay ${id}`,
      () =>
        number % 4 === 0
          ? engine.activity.remove(id)
          : engine.activity.setSteps({ date, steps: number }),
    ];
  },
  importSteps({ engine }, number) {
    const draft = reportedSteps('healthStore', pick(DATES, number), number + 1);
    return [`activityDay ${draft.id}`, () => engine.ingest({ activityDay: [draft] })];
  },
  importTable({ engine }, number) {
    const date = pick(DATES, number);
    const id = activityDayId({ date, source: 'file', deviceId: null });
    return [`activityDay ${id}`, () => importFile(engine, `Date,Steps\n${date},${number + 1}`)];
  },
};

const ACTIONS = [
  ...[...Object.keys(WRITES), 'sync', 'sync', 'startSync'].flatMap((name) => [name, name, name]),
  ...['setClock', 'setClock', 'deliverLate', 'deliverLate', 'expireTokens', 'backUp', 'restore'],
  ...['undoImport', 'undoImport'],
];

const story = fc.record({
  steps: fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(2), fc.nat(9999)), {
    minLength: 80,
    maxLength: 80,
  }),
  faults: fc.infiniteStream(fc.constantFrom('request', 'reply', 'late', ...Array(9).fill(null))),
});

async function play({ steps, faults }) {
  const email = newEmail();
  const phones = await Promise.all([1, 2, 3].map(() => connectPhone(backend)));
  for (const phone of phones) await phone.signIn(email);
  const trueTime = phones[0].clock.now();

  const underWay = [];
  const late = [];
  const written = [];
  const replaced = [];
  let restore;

  for (const phone of phones) {
    phone.wire = (route, send) => {
      const fault = faults.next().value;
      if (fault === 'late' && route === 'POST /sync') late.push(send);
      if (fault === 'reply') return loseReply(send);
      return fault ? loseRequest() : send();
    };
  }

  async function write(phone, action, number) {
    const seen = await phone.versions();
    const readings = Object.values(seen).filter((version) => 'systolic' in version);
    const [knownKey, perform] = WRITES[action](phone, number, pick(readings, number)?.id ?? 'none');
    const result = await perform().catch((error) => expect(error.code).toBe('gone'));
    const key = knownKey ?? `pressureReading ${result.id}`;
    const version = (await phone.versions())[key];
    if (version) written.push([key, version]);
    if (seen[key] && JSON.stringify(seen[key]) !== JSON.stringify(version))
      replaced.push([key, seen[key]]);
  }

  const events = {
    sync: (phone) => phone.sync(),
    undoImport: (phone) => phone.engine.transfer.undoImport(),
    startSync: (phone) => underWay.push(phone.sync()),
    setClock: (phone, number) => phone.clock.moveTo(trueTime + pick(CLOCK_ERRORS, number)),
    deliverLate: () =>
      underWay.push(
        late
          .shift()?.()
          .then((reply) => reply.text()),
      ),
    expireTokens: () => Promise.all(underWay).then(() => backend.advance(20 * MINUTE_MS)),
    backUp: async () => (restore = await backend.backUp(email)),
    restore: () => restore?.(),
  };
  for (const [action, index, number] of steps) {
    await (action in WRITES
      ? write(phones[index], action, number)
      : events[action](phones[index], number));
  }

  await Promise.all(underWay);
  for (const phone of phones) phone.wire = (_, send) => send();
  await syncInTurn(...phones, ...phones);
  // A pull can restamp a record above an undo. One more round pushes it, and another spreads it.
  await syncInTurn(...phones, ...phones);
  const fresh = await connectPhone(backend, { profile: null });
  await fresh.signIn(email);

  const onServer = await fresh.versions();
  for (const phone of [...phones, fresh]) {
    expect(await phone.versions()).toEqual(onServer);
    expect(await phone.engine.account.countUnsynced()).toBe(0);
    expect(phone.errors).toEqual([]);
  }
  expect(
    written.filter(([key, version]) => !onServer[key] || isNewer(version, onServer[key])),
  ).toEqual([]);
  for (const [key, version] of replaced) expect(onServer[key]).not.toEqual(version);
}

test(
  'three phones with wrong clocks converge through lost messages and restores, and lose nothing',
  { timeout: Number(SYNC_RUNS) * 60_000 },
  () =>
    fc.assert(fc.asyncProperty(story, play), {
      seed: Number(SYNC_SEED),
      numRuns: Number(SYNC_RUNS),
      unbiased: true,
      endOnFailure: true,
    }),
);

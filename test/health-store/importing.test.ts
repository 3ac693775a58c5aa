import { DAY_MS, HOUR_MS, MINUTE_MS } from '@abt/core';
import { createEngine, HEALTH_TYPES } from '@abt/engine';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { createStorePhone, PLATFORMS } from './storePhone';

const except = (refused) => HEALTH_TYPES.filter((type) => type !== refused);
const dayCount = async ({ steps }) => Object.keys(await steps()).length;

/** Makes the store's nth aggregate wait. Resolves, once it does, with the function that lets it go. */
const holdAggregate = (store, nth) =>
  new Promise((held) => {
    store.hooks.beforeRead = ({ call }) =>
      call === 'aggregate' && --nth === 0 && new Promise((release) => held(release));
  });

describe.each(PLATFORMS)('%s', (platform) => {
  test('history cut short: 30 days and the reason, then all 400 without duplicates', async () => {
    const phone = await createStorePhone(platform, {
      now: '2027-03-10T23:00',
      settings: { allowsHistory: false },
    });
    const counts = async () => [
      await dayCount(phone),
      (await phone.nights()).flatMap(({ sessions }) => sessions).length,
      (await phone.weights()).filter(({ fatPct }) => fatPct).length,
      (await phone.readings()).filter(({ pulse }) => pulse).length,
    ];
    phone.store.fill(400);

    await phone.connect();
    expect(await counts()).toEqual([30, expect.toBeOneOf([29, 30]), 30, 30]);
    expect((await phone.status()).isHistoryLimited).toBe(true);

    phone.store.configure({ allowsHistory: true });
    await phone.reopen();
    expect(await counts()).toEqual([400, 400, 400, 400]);
    expect(await phone.status()).toMatchObject({ isHistoryLimited: false, progress: null });
  });

  test('an import is stored only once bulk writes are resumed', async () => {
    const phone = await createStorePhone(platform, { now: '2027-03-10T23:00' });
    phone.store.fill(3);
    const resumeBulkWrites = phone.engine.pauseBulkWrites();

    const importing = phone.connect();
    await Promise.race([importing, setTimeout(500)]);
    expect(await dayCount(phone)).toBe(0);

    resumeBulkWrites();
    await importing;
    expect(await dayCount(phone)).toBe(3);
  });

  test('the first import starts with today, shows progress and resumes after the app was killed', async () => {
    const phone = await createStorePhone(platform);
    phone.store.fill(240);
    const held = holdAggregate(phone.store, 7);
    await phone.engine.healthStore.enable(['steps']);
    await held;
    expect((await phone.status()).progress).toBe(0.75);
    expect(await phone.steps()).toHaveProperty('2027-03-10');
    phone.store.reads.length = 0;

    await phone.restart();

    expect(await dayCount(phone)).toBe(240);
    expect(phone.store.reads.filter(({ call }) => call === 'aggregate')).toHaveLength(2);
  });

  test('what is written during the first import is not missed', async () => {
    const { engine, store, write, reopen, steps } = await createStorePhone(platform);
    write('steps', 'phone', '2026-12-01T09:00', 100);
    const held = holdAggregate(store, 2);
    await engine.healthStore.enable(['steps']);
    const release = await held;

    write('steps', 'phone', '09:00', 200);
    release();
    await reopen();

    expect(await steps()).toEqual({ '2026-12-01': 100, '2027-03-10': 200 });
  });

  test('with nothing new, an import makes two reads a type and changes no record', async () => {
    const { engine, store, clock, connect, reopen, status } = await createStorePhone(platform);
    store.fill(70);
    await connect();
    const changed = [];
    engine.onChange(({ records }) => changed.push(...records.keys()));
    store.reads.length = 0;
    clock.advance(HOUR_MS);

    await reopen();

    expect(store.reads).toHaveLength(2 * HEALTH_TYPES.length);
    expect(changed).toEqual([]);
    expect((await status()).lastImport.at).toBe(clock.now());
  });

  test('records from 1970 are left out, and the empty decades are not read', async () => {
    const { store, write, connect, reopen, weights } = await createStorePhone(platform);
    write('weight', 'scale', '1970-05-04T15:02', 85);
    write('weight', 'scale', '03-01T07:00', 80);

    await connect('weight');
    write('weight', 'scale', '1970-05-05T15:02', 85);
    await reopen();

    expect(await weights()).toMatchObject([{ weightKg: 80 }]);
    expect(store.reads.length).toBeLessThan(10);
  });

  test('changes are taken page by page', async () => {
    const { store, at, write, connect, reopen, weights } = await createStorePhone(platform);
    write('weight', 'scale', '03-01T07:00', 80);
    await connect('weight');
    const weight = { type: 'weight', writer: 'scale', value: 81 };

    store.write(
      ...Array.from({ length: 1100 }, (_, n) => ({
        ...weight,
        start: at('17:00') - n * MINUTE_MS,
      })),
    );
    await reopen();

    expect(await weights()).toHaveLength(1101);
  });

  test('only what is switched on is read, and switching off keeps the records', async () => {
    const { engine, store, connect, reopen, readings } = await createStorePhone(platform);
    store.fill(3);
    await reopen();
    expect(store.reads).toEqual([]);

    await connect('pressure');
    expect(new Set(store.reads.map(({ type }) => type))).toEqual(new Set(['pressure']));
    expect(store.settings().asked).toEqual(['pressure']);

    store.reads.length = 0;
    await engine.healthStore.disable('pressure');
    await reopen();
    expect(store.reads).toEqual([]);
    expect(await readings()).toHaveLength(3);
  });

  test('switching on again catches up with what was deleted meanwhile', async () => {
    const { engine, store, write, connect, weights } = await createStorePhone(platform);
    write('weight', 'scale', '03-01T07:00', 80);
    write('weight', 'scale', '03-02T07:00', 62, { id: 'guest' });
    await connect('weight');
    await engine.healthStore.disable('weight');

    store.remove('weight', ['guest']);
    await connect('weight');

    expect(await weights()).toMatchObject([{ weightKg: 80 }]);
  });

  test.each([
    ['all access', { allowed: [] }],
    ['the history', { allowsHistory: false }],
  ])('revoking %s deletes and lowers nothing', async (_, revocation) => {
    const phone = await createStorePhone(platform, { now: '2027-03-10T12:00' });
    const diary = () =>
      Promise.all([phone.steps(), phone.nights(), phone.weights(), phone.readings()]);
    phone.store.fill(40);
    await phone.connect();
    const before = await diary();

    phone.store.configure(revocation);
    await phone.reopen();
    for (const type of HEALTH_TYPES) await phone.engine.healthStore.disable(type);
    await phone.connect();

    expect(await diary()).toEqual(before);
  });

  test('a type that fails stops no other, and the next import carries on', async () => {
    const phone = await createStorePhone(platform);
    phone.store.fill(3);
    phone.store.hooks.beforeRead = ({ call }) =>
      phone.store.configure({ isFailing: call === 'aggregate' });

    await phone.connect();
    expect(await phone.status()).toMatchObject({
      hasFailed: true,
      lastImport: null,
      enabled: HEALTH_TYPES,
    });
    expect(await phone.weights()).toHaveLength(3);
    expect(phone.errors.splice(0)).toHaveLength(1);

    phone.store.hooks.beforeRead = () => phone.store.configure({ isFailing: false });
    await phone.reopen();
    expect(await phone.status()).toMatchObject({ hasFailed: false, progress: null });
    expect(await dayCount(phone)).toBe(3);
  });

  test('a full disk loses no change', async () => {
    const { disk, errors, write, connect, reopen, weights } = await createStorePhone(platform);
    write('weight', 'scale', '06:00', 80);
    await connect('weight');
    write('weight', 'scale', '07:00', 81);

    disk.setFull(true);
    await reopen();
    expect(errors.splice(0)).not.toEqual([]);
    disk.setFull(false);
    await reopen();

    expect(await weights()).toHaveLength(2);
  });

  test('a wipe during an import leaves nothing behind', async () => {
    const { engine, store, ports, status } = await createStorePhone(platform);
    store.fill(70);
    const held = holdAggregate(store, 4);
    await engine.healthStore.enable(HEALTH_TYPES);
    const release = await held;

    await engine.wipe();
    release();
    await engine.idle();

    expect((await status()).enabled).toEqual([]);
    for (const table of ['activity_days', 'health_store_samples', 'health_store_watches']) {
      expect(await ports.sql.values(`SELECT count(*) FROM ${table}`, [])).toEqual([[0]]);
    }
  });

  test('the background task imports with no screen, and a critical reading notifies', async () => {
    const { ports, appState, notifications, store, write, connect } =
      await createStorePhone(platform);
    notifications.setAccess({ permission: 'granted' });
    await connect();
    appState.setActive(false);
    store.configure({ isLocked: true });
    write('pressure', 'cuff', '17:30', 185, { diastolic: 95 });
    const headless = await createEngine(ports);
    await headless.idle();
    expect(await headless.heart.latest()).toBeNull();
    store.configure({ isLocked: false });

    await headless.runInBackground();

    expect(notifications.state().delivered).toHaveLength(1);
    expect(await headless.heart.pendingWarning()).toMatchObject({ reason: 'pressure' });
  });

  test('the watch is listed, the phone is not, and a silent watch drops off', async () => {
    const { store, clock, at, connect, status } = await createStorePhone(platform);
    store.fill(2);

    await connect();
    expect((await status()).watches).toMatchObject([
      { name: expect.stringContaining('Watch'), lastReport: { at: at('17:30') } },
    ]);

    clock.advance(30 * DAY_MS);
    expect((await status()).watches).toEqual([]);
  });
});

describe('Health Connect alone', () => {
  test('a refusal or a later revocation turns the toggle off, with a notice', async () => {
    const settings = { allowed: except('sleep') };
    const { engine, store, connect, reopen, status } = await createStorePhone('healthConnect', {
      settings,
    });

    await connect('steps', 'sleep', 'weight');
    expect(await status()).toMatchObject({ enabled: ['steps', 'weight'], refused: ['sleep'] });

    store.configure({ allowed: except('weight') });
    await reopen();
    expect(await status()).toMatchObject({ enabled: ['steps'], refused: ['sleep', 'weight'] });

    await connect('sleep');
    expect(await status()).toMatchObject({ enabled: ['steps', 'sleep'], refused: ['weight'] });
    await engine.healthStore.dismissRefusal();
    expect((await status()).refused).toEqual([]);
  });

  test('without background access the task reads nothing and leaves the toggles alone', async () => {
    const phone = await createStorePhone('healthConnect', {
      settings: { allowsBackground: false },
    });
    await phone.connect();
    phone.store.reads.length = 0;
    phone.appState.setActive(false);

    await phone.engine.runInBackground();

    expect(phone.store.reads).toEqual([]);
    expect(await phone.status()).toMatchObject({
      enabled: HEALTH_TYPES,
      lacksBackground: true,
      hasFailed: false,
    });
  });

  test('without background access, leaving during the first import leaves no gap', async () => {
    const phone = await createStorePhone('healthConnect', {
      settings: { allowsBackground: false },
    });
    phone.store.fill(240);
    let readsLeft = 4;
    phone.store.hooks.beforeRead = () => --readsLeft === 0 && phone.appState.setActive(false);

    await phone.connect('weight');
    await phone.reopen();

    expect(await phone.weights()).toHaveLength(240);
  });

  test('an expired token leads to a fresh read, without duplicates', async () => {
    const { store, clock, write, connect, reopen, weights } =
      await createStorePhone('healthConnect');
    write('weight', 'scale', '03-01T07:00', 80);
    write('weight', 'scale', '03-02T07:00', 62, { id: 'guest' });
    await connect('weight');
    clock.advance(31 * DAY_MS);
    store.remove('weight', ['guest']);
    write('weight', 'scale', '04-01T07:00', 79);

    await reopen();

    expect(await weights()).toMatchObject([{ weightKg: 79 }, { weightKg: 80 }]);
  });
});

describe('Apple Health alone', () => {
  test('a hidden refusal keeps the toggle on with a hint, and allowing it later brings all', async () => {
    const settings = { allowed: except('weight') };
    const { store, connect, reopen, status, weights } = await createStorePhone('appleHealth', {
      settings,
    });
    store.fill(3);

    await connect();
    expect(await status()).toMatchObject({ enabled: HEALTH_TYPES, refused: [], empty: ['weight'] });

    store.configure({ allowed: HEALTH_TYPES });
    await reopen();
    expect((await status()).empty).toEqual([]);
    expect(await weights()).toHaveLength(3);
  });

  test('a locked phone is neither a refusal nor a failure', async () => {
    const { engine, store, connect, status } = await createStorePhone('appleHealth');
    store.fill(3);
    await connect();
    const before = await status();
    store.configure({ isLocked: true });

    await engine.runInBackground();

    expect(await status()).toEqual(before);
  });

  test('a new pressure reading wakes the app, until its toggle is off', async () => {
    const { engine, store, appState, write, connect, readings } =
      await createStorePhone('appleHealth');
    await connect();
    appState.setActive(false);

    write('pressure', 'cuff', '17:58', 185, { diastolic: 95 });
    await engine.idle();
    expect(await readings()).toHaveLength(1);

    await engine.healthStore.disable('pressure');
    await engine.idle();
    store.reads.length = 0;
    write('pressure', 'cuff', '17:59', 186, { diastolic: 95 });
    await engine.idle();
    expect(store.reads).toEqual([]);
  });
});

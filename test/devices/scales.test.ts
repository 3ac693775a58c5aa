import { DAY_MS, HOUR_MS, MINUTE_MS } from '@abt/core';
import { describe, expect, test } from 'vitest';
import { createPhoneAmongDevices } from './support';

const kilos = async (phone) => (await phone.weights()).map(({ weightKg }) => +weightKg.toFixed(2));
const phoneOfSomeoneWeighing = (weightKg) => createPhoneAmongDevices({ profile: { weightKg } });

const weighAway = (phone, scale, weights, gapMs = HOUR_MS) =>
  phone.whileAway(scale, () => {
    for (const weightKg of weights) {
      phone.clock.advance(gapMs);
      scale.weigh({ weightKg });
    }
  });

describe('a scale with users', () => {
  test('registers one user, gets the profile and sends that user’s composition', async () => {
    const phone = await createPhoneAmongDevices();
    const scale = phone.analysingScale;
    await phone.pair(scale);
    scale.weigh({ weightKg: 62, fatPct: 30, user: 2 });
    scale.weigh({ weightKg: 80, fatPct: 20 });
    await phone.settle();

    expect(scale.state.codes).toEqual([(await phone.pairing(scale)).consentCode]);
    expect(scale.state.profile).toMatchObject({
      birthDate: [198, 7, 4, 1],
      sex: [0],
      height: [180, 0],
    });
    expect(await phone.weights()).toMatchObject([
      {
        weightKg: 80,
        fatPct: 20,
        musclePct: 40,
        waterPct: expect.closeTo(56),
        boneKg: expect.closeTo(3.2),
      },
    ]);
  });

  test('keeps a weight whose composition is empty or cut off, and never mixes two up', async () => {
    const phone = await createPhoneAmongDevices();
    const scale = phone.analysingScale;
    await phone.pair(scale);
    scale.dropAfter(2);
    scale.weigh({ weightKg: 80, fatPct: 20 });
    await phone.settle();
    await weighAway(phone, scale, [81]);

    expect(await phone.weights()).toMatchObject([
      { weightKg: 80 },
      { weightKg: 81, fatPct: null, boneKg: null },
    ]);
  });

  test('takes an existing user’s code, and says when it is wrong', async () => {
    const phone = await createPhoneAmongDevices();
    const scale = phone.analysingScale;
    scale.update({ codes: [1111, 2222] });
    scale.weigh({ weightKg: 62, user: 2 });
    await phone.pair(scale, { slot: 2, consentCode: 1111 });
    expect((await phone.pairing(scale)).status).toBe('consentRefused');

    await phone.settled(
      phone.engine.devices.changeUser(scale.bleId, { slot: 2, consentCode: 2222 }),
    );
    expect(await kilos(phone)).toEqual([62]);
    expect(scale.state.codes).toHaveLength(2);
  });

  test('can be registered with again after it has lost its users, unless it is full', async () => {
    const phone = await createPhoneAmongDevices();
    const scale = phone.analysingScale;
    await phone.pair(scale);
    scale.changeBatteries();
    expect(await phone.sync(scale)).toBe('consentRefused');

    scale.update({ codes: Array(8).fill(0) });
    await phone.settled(
      phone.engine.devices.changeUser(scale.bleId, { slot: null, consentCode: null }),
    );
    expect((await phone.pairing(scale)).status).toBe('noFreeSlot');
    scale.update({ codes: [0] });
    await phone.sync(scale);
    expect(await phone.pairing(scale)).toMatchObject({ status: 'paired', slot: 2 });
  });
});

describe('a scale without users', () => {
  test('holds 62 kg from someone near 100 kg, with no effect on anything', async () => {
    const phone = await phoneOfSomeoneWeighing(100);
    const { devices, companion } = phone.engine;
    await phone.pair(phone.scale);
    const before = await companion.state();
    await weighAway(phone, phone.scale, [62]);

    expect(await devices.held()).toMatchObject([{ isUnclaimed: true, record: { weightKg: 62 } }]);
    expect(await kilos(phone)).toEqual([100]);
    expect(await companion.state()).toEqual(before);
  });

  test.each([
    [105, HOUR_MS, 0],
    [105.1, HOUR_MS, 1],
    [62, 40 * DAY_MS, 1],
  ])('after 100 kg, %s kg %i ms later leaves %i to decide', async (weightKg, gapMs, count) => {
    const phone = await phoneOfSomeoneWeighing(100);
    await phone.pair(phone.scale);
    await weighAway(phone, phone.scale, [weightKg], gapMs);
    expect(await phone.engine.devices.held()).toHaveLength(count);
  });

  test('"Mine" brings similar weights along, and "Not mine" can be undone', async () => {
    const phone = await phoneOfSomeoneWeighing(100);
    const { devices } = phone.engine;
    await phone.pair(phone.scale);
    await weighAway(phone, phone.scale, [91, 62, 90]);
    const [mine, theirs] = await devices.held();

    await devices.claim(mine.id);
    const undo = await devices.decline([theirs.id]);
    expect([await kilos(phone), await devices.held()]).toEqual([[100, 91, 90], []]);
    await undo();
    expect(await devices.held()).toEqual([theirs]);
  });

  test('sorts a household’s history by the weight taken while pairing', async () => {
    const phone = await createPhoneAmongDevices();
    await weighAway(phone, phone.miScaleV1, [62, 81, 62.5, 80], DAY_MS);
    await phone.pair(phone.miScaleV1);

    expect(await kilos(phone)).toEqual([81, 80]);
    expect(await phone.engine.devices.held()).toHaveLength(2);
  });
});

describe.each(['miScaleV1', 'miScaleV2'])('%s', (model) => {
  test('gives one row for a weighing that comes live and again as history', async () => {
    const phone = await createPhoneAmongDevices();
    await phone.pair(phone[model]);
    phone[model].weigh({ weightKg: 72.45 });
    await phone.settle(1000);
    expect(await kilos(phone)).toEqual([72.45]);

    await phone.settle(2 * MINUTE_MS);
    expect(Object.values(phone[model].state.bookmarks)).toEqual([1]);
    expect(await phone.weights()).toMatchObject([{ fatPct: null }]);
  });

  test('takes a live weighing from a scale that never answers for its history', async () => {
    const phone = await createPhoneAmongDevices();
    const scale = phone[model];
    phone.bluetooth.add({
      ...scale,
      accept: (central) => scale.accept(central).map((each) => ({ ...each, write() {} })),
    });
    await phone.pair(scale);
    await phone.settle(3000);
    scale.weigh({ weightKg: 72.45 });
    await phone.settle();

    expect(await kilos(phone)).toEqual([72.45]);
  });

  test('acknowledges history only once all of it is saved', async () => {
    const phone = await phoneOfSomeoneWeighing(70);
    await phone.pair(phone[model]);
    phone[model].dropAfter(2);
    await weighAway(phone, phone[model], [71, 72, 73]);
    expect([await kilos(phone), phone[model].state.bookmarks]).toEqual([[70, 71], {}]);

    phone[model].setInRange(true);
    await phone.settle();
    expect(await kilos(phone)).toEqual([70, 71, 72, 73]);
  });
});

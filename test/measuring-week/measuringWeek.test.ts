import { MINUTE_MS, waitBefore, weekResult } from '@abt/core';
import { expect, test } from 'vitest';
import { FIRST_PAGE, pressure, reported } from '../support/entries';
import { createTestPhone } from '../support/testPhone';
import { PLAN, PROTOCOL_WEEK } from './protocolWeek';

async function startWeek(plan = PLAN) {
  const phone = await createTestPhone({ now: `${plan.startDate}T06:00` });
  const { engine, moment, setTime } = phone;
  const { id } = await engine.measuringWeek.start(plan);
  return {
    ...phone,
    id,
    async measure(...readings) {
      for (const { at, systolic = 130, diastolic = 80, source } of readings) {
        setTime(at);
        const entry = pressure(moment(at), systolic, diastolic);
        if (source) await engine.ingest({ pressureReading: [reported(source, entry)] });
        else await engine.heart.add(entry);
      }
    },
    next: async () => (await engine.measuringWeek.latest()).next,
    result: async () => weekResult(await engine.measuringWeek.find(id)),
  };
}

test('the result leaves out day 1, and counts typed and cuff readings alike', async () => {
  const { measure, result, next } = await startWeek();
  await measure(
    ...PROTOCOL_WEEK.map((each, index) => ({ ...each, source: index % 3 === 0 && 'device' })),
  );

  expect(await result()).toMatchObject({
    means: {
      overall: { systolic: 134, diastolic: 84, count: 24 },
      morning: { systolic: 138, diastolic: 87, count: 12 },
      evening: { systolic: 130, diastolic: 81, count: 12 },
    },
    verdict: 'under',
  });
  expect([...(await result()).leftOut.values()]).toEqual(Array(4).fill('firstDay'));
  expect(await next()).toBeNull();
});

test('there is no verdict before the twelfth counted reading', async () => {
  const { measure, result } = await startWeek();
  await measure(...PROTOCOL_WEEK.slice(0, 15));
  expect(await result()).toMatchObject({ verdict: null, means: { overall: { count: 11 } } });

  await measure(PROTOCOL_WEEK[15]);
  expect(await result()).toMatchObject({ verdict: 'under', days: 3 });
});

test('a sitting is due in its hours until it has two readings, and a missed one ends nothing', async () => {
  const { engine, measure, next, setTime } = await startWeek();
  await measure({ at: '2027-03-11T07:00' });
  expect(await next()).toMatchObject({ day: 1, part: 'morning', state: 'due' });

  await measure({ at: '2027-03-11T07:02' });
  expect(await next()).toMatchObject({ day: 1, part: 'evening', state: 'upcoming', time: '19:00' });

  setTime('2027-03-13T17:00');
  const { sittings } = await engine.measuringWeek.latest();
  expect(
    sittings
      .slice(0, 7)
      .map(({ state }) => state)
      .join(),
  ).toBe('done,passed,passed,passed,passed,due,upcoming');
});

test('an evening runs until four in the morning, also the last one', async () => {
  const { measure, result, next, setTime } = await startWeek();
  await measure({ at: '2027-03-12T00:30' }, { at: '2027-03-18T03:59', systolic: 141 });
  expect(await next()).toMatchObject({ day: 7, part: 'evening', state: 'due' });

  setTime('2027-03-18T04:00');
  await measure({ at: '2027-03-18T04:00' });

  expect(await next()).toBeNull();
  const { counted, leftOut, means } = await result();
  expect(counted).toMatchObject([{ systolic: 141 }]);
  expect(means).toMatchObject({ morning: null, evening: { count: 1 } });
  expect([...leftOut.values()]).toEqual(['firstDay']);
});

test('a third reading and one in the afternoon are left out, each with its reason', async () => {
  const { measure, result } = await startWeek();
  await measure(
    ...['07:00', '07:02', '07:04', '12:00', '16:59'].map((time) => ({ at: `2027-03-12T${time}` })),
  );

  const { counted, leftOut } = await result();
  expect(counted).toHaveLength(2);
  expect([...leftOut.values()]).toEqual(['beyondTwo', 'betweenSittings', 'betweenSittings']);
});

test('a reading that was typed and then arrives from the cuff counts once', async () => {
  const { measure, result } = await startWeek();
  await measure({ at: '2027-03-12T07:00' }, { at: '2027-03-12T07:00:20', source: 'device' });

  expect((await result()).counted).toMatchObject([{ source: 'device' }]);
});

test('sittings follow the local clock through a clock change and a journey', async () => {
  const { measure, result, clock } = await startWeek({ ...PLAN, startDate: '2027-03-26' });
  await measure({ at: '2027-03-28T04:00' });
  clock.travelTo('America/Los_Angeles');
  await measure({ at: '2027-03-28T20:00' }, { at: '2027-03-29T11:00' });

  expect(await result()).toMatchObject({
    days: 2,
    means: { morning: { count: 2 }, evening: { count: 1 } },
  });
});

test('one week runs at a time, and a stopped one stays with the days it had', async () => {
  const { engine, id, measure, next, result } = await startWeek();
  const following = { ...PLAN, startDate: '2027-03-13' };
  await measure({ at: '2027-03-12T07:00' });
  await expect(engine.measuringWeek.start(following)).rejects.toMatchObject({
    code: 'weekRunning',
  });

  await engine.measuringWeek.stop(id);
  expect(await next()).toBeNull();
  await engine.measuringWeek.start(following);
  await measure({ at: '2027-03-14T07:00' });

  expect(await engine.measuringWeek.earlier()).toMatchObject([{ week: { id } }]);
  expect((await result()).counted).toHaveLength(1);
});

test('a week that is stopped before it begins is gone, and can be planned again', async () => {
  const { engine } = await createTestPhone({ now: '2027-03-10T18:00' });
  await engine.measuringWeek.stop((await engine.measuringWeek.start(PLAN)).id);

  expect(await engine.measuringWeek.latest()).toBeNull();

  await engine.measuringWeek.start(PLAN);
  expect(await engine.measuringWeek.latest()).toMatchObject({ week: PLAN });
});

test('a reminder time outside its sitting’s hours is refused', async () => {
  const { engine, id, next } = await startWeek();
  const change = (morningTime) => engine.measuringWeek.setTimes(id, { ...PLAN, morningTime });
  await change('09:15');

  await expect(change('13:00')).rejects.toMatchObject({ code: 'sittingTime' });
  expect(await next()).toMatchObject({ time: '09:15' });
});

test('deleting a week keeps its readings, and can be undone', async () => {
  const { engine, id, measure, result } = await startWeek();
  await measure({ at: '2027-03-12T07:00' });

  const undo = await engine.measuringWeek.remove(id);
  expect(await engine.measuringWeek.latest()).toBeNull();
  expect(await engine.heart.entries(FIRST_PAGE)).toHaveLength(1);

  await undo();
  expect((await result()).counted).toHaveLength(1);
});

test('the second reading needs only a pause, unless the first was long ago', () => {
  expect(waitBefore(undefined, 0)).toBe('rest');
  expect(waitBefore(0, 15 * MINUTE_MS)).toBe('pause');
  expect(waitBefore(0, 16 * MINUTE_MS)).toBe('rest');
});

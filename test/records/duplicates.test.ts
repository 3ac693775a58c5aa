import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FIRST_PAGE, pressure, reported, weight } from '../support/entries';
import { createTestPhone } from '../support/testPhone';

const systolics = async (engine) => (await engine.heart.entries(FIRST_PAGE)).map((r) => r.systolic);

test('a device reading hides a typed one within 60 s, and no later one', async () => {
  const { engine, moment } = await createTestPhone();
  await engine.heart.add(pressure(moment('2027-03-10T08:01:00'), 121, 80));
  await engine.heart.add(pressure(moment('2027-03-10T08:01:01'), 122, 80));
  await engine.ingest({
    pressureReading: [reported('device', pressure(moment('2027-03-10T08:00'), 120, 80))],
  });

  expect(await systolics(engine)).toEqual([122, 120]);
});

test.each([
  { subject: 'body', kind: 'bodyMeasurement', createEntry: (at) => weight(at, 81) },
  { subject: 'heart', kind: 'pressureReading', createEntry: (at) => pressure(at, 120, 80) },
])('saving a $kind returns whether it is hidden', async ({ subject, kind, createEntry }) => {
  const { engine, moment } = await createTestPhone();
  await engine.ingest({ [kind]: [reported('device', createEntry(moment('2027-03-10T08:00')))] });

  const duplicate = await engine[subject].add(createEntry(moment('2027-03-10T08:01')));
  const distinct = await engine[subject].add(createEntry(moment('2027-03-10T08:02')));

  expect(duplicate.isHidden).toBe(true);
  expect(distinct.isHidden).toBe(false);
});

test('a critical reading is never hidden by one that is not', async () => {
  const { engine, moment } = await createTestPhone();
  const at = moment('2027-03-10T08:00');
  await engine.heart.add(pressure(at, 185, 95));
  await engine.heart.add(pressure(at, 125, 75, 35));
  await engine.ingest({ pressureReading: [reported('device', pressure(at, 170, 95))] });

  expect((await systolics(engine)).sort()).toEqual([125, 170, 185]);
});

test('deleting a record deletes what it hid, and undo brings both back', async () => {
  const { engine, moment, ports } = await createTestPhone();
  const at = moment('2027-03-10T08:00');
  const fromScale = reported('device', weight(at, 81));
  await engine.ingest({ bodyMeasurement: [fromScale, reported('healthStore', weight(at, 81.1))] });

  const undo = await engine.body.remove(fromScale.id);
  expect(await engine.body.entries(FIRST_PAGE)).toEqual([]);

  await undo();
  expect(await engine.body.entries(FIRST_PAGE)).toMatchObject([{ weightKg: 81 }]);
  expect(await ports.sql.values('SELECT count(*) FROM body_measurements', [])).toEqual([[2]]);
  expect(await ports.sql.values('SELECT count(*) FROM tombstones', [])).toEqual([[0]]);
});

test('a record sent again changes nothing after the user edited or deleted it', async () => {
  const { engine, moment } = await createTestPhone();
  const drafts = ['08:00', '09:00'].map((time) =>
    reported('healthStore', weight(moment(`2027-03-10T${time}`), 81)),
  );
  await engine.ingest({ bodyMeasurement: drafts });
  await engine.body.edit(drafts[0].id, { weightKg: 80 });
  await engine.body.remove(drafts[1].id);

  await engine.ingest({ bodyMeasurement: drafts });

  expect(await engine.body.entries(FIRST_PAGE)).toMatchObject([{ weightKg: 80, edited: true }]);
});

test('what is visible does not depend on the order of arrival', async () => {
  const draft = fc.record({
    source: fc.constantFrom('device', 'healthStore', 'file'),
    second: fc.nat(240),
    systolic: fc.integer({ min: 170, max: 190 }),
  });
  const visibleAfter = async (drafts) => {
    const { engine } = await createTestPhone();
    for (const { source, second, systolic } of drafts) {
      const at = { at: Date.UTC(2027, 0, 1) + second * 1000, offsetMin: 60 };
      await engine.ingest({ pressureReading: [reported(source, pressure(at, systolic, 90))] });
    }
    return (await engine.heart.entries(FIRST_PAGE)).map(({ id }) => id).sort();
  };
  await fc.assert(
    fc.asyncProperty(fc.array(draft, { minLength: 2, maxLength: 8 }), async (drafts) => {
      expect(await visibleAfter(drafts)).toEqual(await visibleAfter(drafts.toReversed()));
    }),
    { seed: 1, numRuns: 25 },
  );
});

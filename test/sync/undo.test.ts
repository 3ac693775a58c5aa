import { ALL_TIME } from '@abt/core';
import { describe, expect, test } from 'vitest';
import { createContext } from '../../engine/src/context';
import { holdOrRelease } from '../../engine/src/devices/held';
import { newPhone, signedIn, syncInTurn, useBackend } from '../account/support/scene';
import { pressure, reported } from '../support/entries';
import { importFile } from '../transfer/support';

// A slot binding and an import give a reading the same id on every phone, and both can be undone.

useBackend();

const NEXT_DAY = { now: '2027-03-11T18:00' };
const READING = reported('device', pressure({ at: Date.UTC(2027, 2, 9), offsetMin: 60 }, 151, 92));

async function bindSlot({ engine, ports }) {
  const { commit } = await createContext(ports);
  const held = { id: READING.id, bleId: 'cuff', slot: 1, record: READING };
  await commit((tx) => holdOrRelease(tx, { ...held, isUndated: false, isUnclaimed: true }));
  return engine.devices.bindSlot(held.bleId, held.slot);
}

async function importOwnExport({ engine }) {
  const exporter = await newPhone();
  await exporter.engine.ingest({ pressureReading: [READING] });
  await exporter.engine.transfer.exportCsv('pressureReading', 'en');
  await importFile(engine, exporter.sharedFile());
  return () => engine.transfer.undoImport();
}

async function importOtherFile({ engine }) {
  await importFile(engine, 'Date,Systolic,Diastolic\n2027-03-09 07:00,151,92');
  return () => engine.transfer.undoImport();
}

const countReadings = (...phones) =>
  Promise.all(phones.map(async ({ engine }) => (await engine.heart.within(ALL_TIME)).length));

describe.each([
  ['a slot binding', bindSlot],
  ['an import', importOtherFile],
])('undoing %s', (_, storeReading) => {
  async function storeAndUndo(phone) {
    const undo = await storeReading(phone);
    await undo();
  }

  test('keeps the reading that an offline phone stores later', async () => {
    const [first, second] = await signedIn({}, NEXT_DAY);
    await storeAndUndo(first);
    await storeReading(second);

    await syncInTurn(first, second, second, first);

    expect(await countReadings(first, second)).toEqual([1, 1]);
  });

  test('keeps the reading that another phone’s backup restores', async () => {
    const [first, second] = [await newPhone(), await newPhone(NEXT_DAY)];
    await storeAndUndo(first);
    await storeReading(second);

    await second.engine.transfer.backUp();
    await importFile(first.engine, second.sharedFile());

    expect(await countReadings(first)).toEqual([1]);
  });

  test('keeps the reading that the account had before the sign-in', async () => {
    const [first] = await signedIn({});
    await storeReading(first);
    await first.sync();
    const second = await newPhone(NEXT_DAY);
    await storeAndUndo(second);

    await second.signIn(first.email);

    expect(await countReadings(second)).toEqual([1]);
  });

  test('removes a reading that has survived another phone’s undo', async () => {
    const [first, second] = await signedIn({}, NEXT_DAY);
    await storeAndUndo(first);
    const undo = await storeReading(second);
    await syncInTurn(first, second, second, first);

    await undo();
    await syncInTurn(second, first);

    expect(await countReadings(first, second)).toEqual([0, 0]);
  });

  test('removes the reading from a phone that missed an undo and a repeat', async () => {
    const [first, second] = await signedIn({}, {});
    const undo = await storeReading(first);
    await syncInTurn(first, second);
    await undo();
    first.setTime(NEXT_DAY.now);
    await first.relaunch();
    await storeAndUndo(first);

    await syncInTurn(first, second);

    expect(await countReadings(first, second)).toEqual([0, 0]);
  });
});

test.each([
  ['a binding and then an import', [bindSlot, importOwnExport]],
  ['an import and then a binding', [importOwnExport, bindSlot]],
])('undoing %s before the sign-in keeps the account’s reading', async (_, steps) => {
  const [first] = await signedIn({});
  await first.engine.ingest({ pressureReading: [READING] });
  await first.sync();
  const second = await newPhone(NEXT_DAY);
  for (const storeReading of steps) {
    const undo = await storeReading(second);
    await undo();
  }
  expect(await countReadings(second)).toEqual([0]);

  await second.signIn(first.email);

  expect(await countReadings(second)).toEqual([1]);
});

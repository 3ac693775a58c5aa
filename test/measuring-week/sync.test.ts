import { weekResult } from '@abt/core';
import { expect, test } from 'vitest';
import { signedIn, syncInTurn, useBackend } from '../account/support/scene';
import { pressure } from '../support/entries';
import { PLAN, PROTOCOL_WEEK } from './protocolWeek';

useBackend();

test('a week that two phones start and share is one week, with one result on both', async () => {
  const phones = await signedIn({ now: '2027-03-18T09:00' }, { now: '2027-03-18T09:00' });
  for (const { engine } of phones) await engine.measuringWeek.start(PLAN);
  for (const [index, { at, systolic, diastolic }] of PROTOCOL_WEEK.entries()) {
    const { engine, moment } = phones[index % 2];
    await engine.heart.add(pressure(moment(at), systolic, diastolic));
  }

  await syncInTurn(...phones, phones[0]);

  for (const { engine } of phones) {
    expect(await engine.measuringWeek.earlier()).toEqual([]);
    const { means } = weekResult(await engine.measuringWeek.latest());
    expect(means.overall).toMatchObject({ systolic: 134, diastolic: 84, count: 24 });
  }
});

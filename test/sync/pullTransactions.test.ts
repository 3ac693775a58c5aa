import { addDays, toBatch } from '@abt/core';
import { expect, test } from 'vitest';
import { activityDays } from '../../engine/src/activity/tables';
import { createContext } from '../../engine/src/context';
import { ServerFailure } from '../../engine/src/sync/ports';
import { pull } from '../../engine/src/sync/pull';
import { bootPhone } from '../support/bootPhone';
import { reportedSteps } from '../support/entries';

const PAGE_COUNT = 36;

/** A page of one record. The cursor is the number of pages read. */
function createPage(index) {
  const steps = reportedSteps('device', addDays('2027-01-01', index), 5000);
  const remaining = PAGE_COUNT - index - 1;
  return {
    rows: [toBatch('activityDay', false, [{ ...steps, updatedAt: 1, writerId: 'other' }])],
    since: String(index + 1),
    more: remaining > 0,
    remaining,
  };
}

async function createDownload({ failingIndex = null } = {}) {
  const { db, sql, commit, onChange } = await createContext(
    (await bootPhone({ profile: null })).ports,
  );
  const run = { db, sql, commit, signal: new AbortController().signal, report() {} };
  const commitSizes = [];
  onChange(({ records }) => commitSizes.push(records.get('activityDay').size));
  const client = {
    async pull(since) {
      const index = Number(since);
      if (index !== failingIndex) return createPage(index);
      failingIndex = null;
      throw new ServerFailure('unreachable');
    },
  };
  return {
    commitSizes,
    pullAll: () => pull(run, client),
    countRecords: () => db.$count(activityDays),
  };
}

test('the transactions of a long download grow', async () => {
  const { pullAll, commitSizes } = await createDownload();

  await pullAll();

  expect(commitSizes).toEqual([...Array(20).fill(1), 2, 2, 2, 2, 2, 3, 3]);
});

test('a download that fails between two pages of one transaction skips none when it resumes', async () => {
  const { pullAll, countRecords } = await createDownload({ failingIndex: 23 });
  await expect(pullAll()).rejects.toThrow('unreachable');

  await pullAll();

  expect(await countRecords()).toBe(PAGE_COUNT);
});

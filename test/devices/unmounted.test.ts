import { ALL_TIME } from '@abt/core';
import { describe, expect, test } from 'vitest';
import { createPhoneAmongDevices } from './support';

describe('after Android destroys the activity but keeps the process, the background task', () => {
  test('syncs a tracker', async () => {
    const phone = await createPhoneAmongDevices();
    await phone.pair(phone.ring);
    phone.unmountScreens();
    phone.ring.walk(100);

    await phone.settled(phone.engine.runInBackground());

    expect(await phone.engine.activity.daysWithin(ALL_TIME)).toMatchObject([{ steps: 100 }]);
  });

  test('resumes waiting for a cuff', async () => {
    const phone = await createPhoneAmongDevices();
    await phone.pair(phone.cuff);
    phone.unmountScreens();

    await phone.settled(phone.engine.runInBackground());
    phone.cuff.measure({ systolic: 128, diastolic: 82 });
    await phone.settle();

    expect(await phone.readings()).toMatchObject([{ systolic: 128 }]);
  });
});

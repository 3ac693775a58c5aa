import { notificationWording } from '@abt/app/src/features/reminders/wording';
import { createNotifications } from '@abt/app/src/platform/reminders/notifications';
import { createEngine } from '@abt/engine';
import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { bootPhone } from '../support/bootPhone';
import { createLibraries, GRANTED, UNASKED } from './expoNotifications';

const WARNING = { id: 'warning', topic: { kind: 'warning' }, trigger: null, language: 'system' };

function adapterOn(os, languageTags = ['en-GB']) {
  const libraries = createLibraries(os);
  const adapter = createNotifications({
    ...libraries,
    isAndroid: os === 'android',
    wordingIn: (language) => notificationWording(language, { languageTags }),
  });
  return { ...libraries, adapter };
}

async function engineOn(os) {
  const { adapter, native } = adapterOn(os);
  const engine = await createEngine({ ...(await bootPhone()).ports, notifications: adapter });
  const requests = () => engine.idle().then(() => [...native.requests.values()]);
  return { engine, native, requests };
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('Monday to Friday reach the library as weekdays 2 to 6, and Sunday as 1', async () => {
    const { engine, requests } = await engineOn(os);
    const id = await engine.reminders.alarms.save({ time: '07:00', weekdays: [1, 2, 3, 4, 5] });
    expect(await requests()).toMatchObject(
      [2, 3, 4, 5, 6].map((weekday) => ({
        trigger: { type: 'weekly', weekday, hour: 7, minute: 0 },
        content: {
          title: 'Time to wake up',
          sound: 'alarm.wav',
          interruptionLevel: 'timeSensitive',
        },
      })),
    );

    await engine.reminders.alarms.save({ id, time: '21:05', weekdays: [7] });
    expect(await requests()).toMatchObject([{ trigger: { weekday: 1, hour: 21, minute: 5 } }]);

    await engine.reminders.alarms.save({ id, time: '07:00', weekdays: [] });
    expect(await requests()).toMatchObject([
      { trigger: { type: 'date', date: Date.parse('2027-03-11T07:00+01:00') } },
    ]);

    await engine.wipe();
    expect(await requests()).toEqual([]);
  });

  test('the prompt is shown when asked for, and asks for sound', async () => {
    const { adapter, expo } = adapterOn(os);
    expect(await adapter.access()).toEqual({
      permission: 'askable',
      alarms: 'audible',
      isExact: true,
    });

    await adapter.requestPermission('en');

    expect((await adapter.access()).permission).toBe('granted');
    expect(expo.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test('a warning shows at once, without numbers, in the chosen language or else the phone’s', async () => {
    const { adapter, native } = adapterOn(os, ['fr-CH', 'de-CH']);
    for (const [language, word] of [
      ['system', 'Messwert'],
      ['en', 'reading'],
    ]) {
      await adapter.schedule({ ...WARNING, language });
      const { content } = native.shown.get('warning');
      expect(content.title).toContain(word);
      expect(content.interruptionLevel).toBe('timeSensitive');
      expect(JSON.stringify(content)).not.toMatch(/\d/);
    }
    await adapter.dismiss('warning');
    expect(native.shown.size).toBe(0);
  });
});

test('a notification shows and sounds while the app is open', async () => {
  expect(await adapterOn('ios').native.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('Android’s alarm channel plays a bundled sound under 30 seconds at the alarm volume', async () => {
  const { engine, native, requests } = await engineOn('android');
  await engine.reminders.testAlarm();

  const channel = native.channels.get((await requests())[0].trigger.channelId);
  expect(channel).toMatchObject({ name: 'Alarm', importance: 6, audioAttributes: { usage: 4 } });
  expect([...native.channels.values()].filter((each) => 'sound' in each)).toEqual([channel]);

  const wav = readFileSync(`app/assets/${channel.sound}`);
  const seconds = wav.readUInt32LE(40) / wav.readUInt32LE(28);
  expect(seconds).toBeGreaterThan(25);
  expect(seconds).toBeLessThan(30);
});

test('channels are made once per language, and again after a failure', async () => {
  const { adapter, expo, native } = adapterOn('android');
  expo.setNotificationChannelAsync.mockRejectedValueOnce(new Error('no context'));
  await expect(adapter.schedule(WARNING)).rejects.toThrow('no context');
  expo.setNotificationChannelAsync.mockClear();

  await Promise.all([adapter.schedule(WARNING), adapter.schedule(WARNING)]);
  expect(expo.setNotificationChannelAsync).toHaveBeenCalledTimes(native.channels.size);

  await adapter.schedule({ ...WARNING, language: 'de' });
  expect(native.channels.get('alarm-1').name).toBe('Wecker');
});

test.each([
  ['android', { ...UNASKED.android, canAskAgain: false }, { permission: 'denied' }],
  ['android', { ...GRANTED, status: 'denied' }, { permission: 'denied' }],
  ['ios', { status: 'denied', granted: false, canAskAgain: false }, { permission: 'denied' }],
  ['ios', { ...GRANTED, ios: { allowsSound: false } }, { permission: 'granted', alarms: 'muted' }],
])('on %s, %o means %o', async (os, permission, access) => {
  const { adapter, native } = adapterOn(os);
  native.permission = permission;
  expect(await adapter.access()).toMatchObject(access);
});

test.each([
  [{ importance: 2, sound: 'custom' }, 'blocked'],
  [{ importance: 4, sound: 'custom' }, 'muted'],
  [{ importance: 6, sound: null }, 'muted'],
  [{ importance: 5, sound: 'default' }, 'audible'],
])('an alarm channel that the user set to %o is %s', async (channel, alarms) => {
  const { adapter, native } = adapterOn('android');
  native.channels.set('alarm-1', channel);
  expect(await adapter.access()).toMatchObject({ alarms });
});

test('Android’s exact-alarm permission is checked, and its own settings page opened', async () => {
  const { adapter, permissions } = adapterOn('android');
  permissions.canScheduleExactAlarms.mockResolvedValue(false);
  expect((await adapter.access()).isExact).toBe(false);

  await adapter.openExactAlarmSettings();
  expect(permissions.openSettings).toHaveBeenCalledWith('alarms');
});

test('each tap is heard once, also one that launched the app, and an unknown one is dropped', async () => {
  const { adapter, native } = adapterOn('android');
  const topic = { kind: 'habit', habitId: 'own', title: { en: '<b>{{x}} $t(y)', de: '' } };
  await adapter.schedule({ id: 'habit', topic, trigger: { at: 1 }, language: 'en' });
  const request = native.requests.get('habit');
  expect(request.content.title).toBe(topic.title.en);
  const heard = vi.fn();

  native.tap(request);
  adapter.onTap(heard)();
  adapter.onTap(heard);
  expect(heard.mock.calls).toEqual([[topic]]);

  native.tap({ content: { data: { kind: 'fromAnotherVersion' } } });
  native.tap(request);
  expect(heard.mock.calls).toEqual([[topic], [topic]]);
});

import alarmSound from '@abt/app/assets/alarm.wav';
import { notificationWording } from '@abt/app/src/features/reminders/wording';
import { readLocale } from '@abt/app/src/platform/locale';
import { localDate, localTime, MINUTE_MS, momentAt } from '@abt/core';
import type { NotificationAccess } from '@abt/engine';
import * as Localization from 'expo-localization';
import { useEffect, useSyncExternalStore } from 'react';
import type { TimedNotification } from '../../stand-ins/reminders/notificationCentre';
import { Action, Section, Switch, type PanelProps } from '../controls';

const textOf = ({ topic, language }: TimedNotification) =>
  notificationWording(language, readLocale(Localization)).textOf(topic);

export function RemindersPanel({ phone: { notifications, clock, appState } }: PanelProps) {
  const { access, pending, delivered } = useSyncExternalStore(
    notifications.watch,
    notifications.state,
  );
  useEffect(() => {
    const timer = setInterval(notifications.deliverDue, 1000);
    return () => clearInterval(timer);
  }, [notifications]);

  /** As if the user came back from the phone's settings. */
  function setAccess(changes: Partial<NotificationAccess>) {
    notifications.setAccess(changes);
    if (appState.isActive()) appState.setActive(true);
  }

  function headline(notification: TimedNotification) {
    const moment = momentAt(notification.at, clock.timeZone());
    return `${localDate(moment)} ${localTime(moment)} ${textOf(notification).title}`;
  }

  function launchFrom(notification: TimedNotification) {
    notifications.tapWhileClosed(notification);
    location.reload();
  }

  const [next] = pending;
  const ringing = delivered.findLast(
    ({ topic, at }) => topic.kind.startsWith('alarm') && Math.abs(clock.now() - at) < MINUTE_MS,
  );

  return (
    <Section title="Notifications">
      <div className="row">
        <Switch
          label="Deny notifications"
          initial={access.permission === 'denied'}
          onChange={(isDenied) => setAccess({ permission: isDenied ? 'denied' : 'granted' })}
        />
        <Switch
          key={String(access.isExact)}
          label="Deny exact alarms"
          initial={!access.isExact}
          onChange={(isDenied) => setAccess({ isExact: !isDenied })}
        />
        <Switch
          label="Mute"
          initial={access.alarms === 'muted'}
          onChange={(isMuted) => setAccess({ alarms: isMuted ? 'muted' : 'audible' })}
        />
      </div>
      {delivered
        .toReversed()
        .slice(0, 3)
        .map((notification) => (
          <article key={notification.id} aria-label="Delivered notification" className="row">
            <p style={{ width: '100%' }}>
              <strong>{headline(notification)}</strong>
              <br />
              {textOf(notification).body}
            </p>
            <Action label="Tap" run={() => notifications.tap(notification)} />
            <Action label="Tap with the app closed" run={() => launchFrom(notification)} />
          </article>
        ))}
      {ringing && access.alarms === 'audible' && (
        <audio key={ringing.id} src={alarmSound} autoPlay />
      )}
      <div className="row">
        <small>{pending.length} scheduled</small>
        {next && <Action label="Move the clock to the next" run={() => clock.moveTo(next.at)} />}
      </div>
      {next && (
        <ul
          aria-label="Scheduled notifications"
          tabIndex={0}
          style={{ maxHeight: 100, overflowY: 'auto' }}
        >
          {pending.map((notification) => (
            <li key={notification.id}>{headline(notification)}</li>
          ))}
        </ul>
      )}
    </Section>
  );
}

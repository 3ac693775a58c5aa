import { nextRing, sorted, type Instant } from '@abt/core';
import {
  createListeners,
  type LocalNotification,
  type NotificationAccess,
  type Notifications,
  type NotificationTopic,
} from '@abt/engine';
import type { Surroundings } from '../surroundings';

export interface TimedNotification extends LocalNotification {
  at: Instant;
}

interface State {
  access: NotificationAccess;
  /** Soonest first. */
  pending: TimedNotification[];
  /** Oldest first. */
  delivered: TimedNotification[];
  /** Tapped while the app was not listening. */
  launchedBy: NotificationTopic | null;
}

const STORAGE_KEY = 'notifications';

const FRESH: State = {
  access: { permission: 'askable', alarms: 'audible', isExact: true },
  pending: [],
  delivered: [],
  launchedBy: null,
};

/**
 * Its user agrees to whatever the phone asks. Like Android, it fixes a weekly alarm's next instant
 * when that is set, in the zone of that moment.
 */
export function createNotificationCentre({ clock, appState, storage }: Surroundings) {
  let state = (JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null') as State | null) ?? FRESH;
  const watchers = createListeners<() => void>();
  const tapListeners = createListeners<(topic: NotificationTopic) => void>();

  function change(changes: Partial<State>) {
    state = { ...state, ...changes };
    storage.setItem(STORAGE_KEY, JSON.stringify(state));
    for (const watcher of watchers.all()) watcher();
  }

  const without = (list: 'pending' | 'delivered', id: string) =>
    state[list].filter((each) => each.id !== id);

  function dueAfter({ trigger }: LocalNotification, after: Instant): Instant {
    if (!trigger) return after;
    if ('at' in trigger) return trigger.at;
    return nextRing({ time: trigger.time, weekdays: [trigger.weekday] }, after, clock.timeZone())
      .at;
  }

  function set(notification: LocalNotification, after: Instant) {
    const timed = { ...notification, at: dueAfter(notification, after) };
    change({ pending: sorted([...without('pending', timed.id), timed], (a, b) => a.at - b.at) });
  }

  function deliverDue() {
    for (let [due] = state.pending; due && due.at <= clock.now(); [due] = state.pending) {
      const shown = state.access.permission === 'granted' ? [due] : [];
      change({
        pending: state.pending.slice(1),
        delivered: [...without('delivered', due.id), ...shown],
      });
      if (due.trigger && 'weekday' in due.trigger) set(due, due.at);
    }
  }
  clock.onMove(deliverDue);

  function announceTap() {
    const topic = state.launchedBy;
    if (!topic || tapListeners.all().length === 0) return;
    change({ launchedBy: null });
    for (const listener of tapListeners.all()) listener(topic);
  }

  const setAccess = (changes: Partial<NotificationAccess>) =>
    change({ access: { ...state.access, ...changes } });
  const tapWhileClosed = ({ id, topic }: LocalNotification) =>
    change({ delivered: without('delivered', id), launchedBy: topic });
  const later = (work: () => void) => Promise.resolve().then(work);

  const port: Notifications = {
    access: () => Promise.resolve(state.access),
    requestPermission: () => later(() => setAccess({ permission: 'granted' })),
    openExactAlarmSettings: () =>
      later(() => {
        setAccess({ isExact: true });
        appState.setActive(true);
      }),
    pendingIds: () => Promise.resolve(state.pending.map(({ id }) => id)),
    schedule: (notification) => later(() => set(notification, clock.now())).then(deliverDue),
    cancel: (id) => later(() => change({ pending: without('pending', id) })),
    dismiss: (id) => later(() => change({ delivered: without('delivered', id) })),
    dismissAll: () => later(() => change({ delivered: [] })),
    onTap(listener) {
      const stop = tapListeners.add(listener);
      announceTap();
      return stop;
    },
  };

  return {
    port,
    state: () => state,
    watch: watchers.add,
    setAccess,
    deliverDue,
    tapWhileClosed,
    tap: (notification: LocalNotification) => {
      tapWhileClosed(notification);
      appState.setActive(true);
      announceTap();
    },
  };
}

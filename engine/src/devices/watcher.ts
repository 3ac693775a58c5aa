import { MINUTE_MS } from '@abt/core';
import type { Context } from '../context';
import type { BasePorts } from '../ports';
import { delay, delayWhileOpen } from '../waiting';
import { DRIVERS } from './drivers';
import { isFault, type Connect, type Link } from './link';
import { updatePairing } from './pairings';
import type { Pairing } from './tables';
import { createTransfers, type TransferProblem } from './transfer';

export type DeviceStatus = 'paired' | 'syncing' | 'unreachable' | TransferProblem;

const TRACKER_INTERVAL_MS = 5 * MINUTE_MS;
const SHORT_REST_MS = 1000;
const QUICK_RETRIES = 2;
const SAVE_RETRY_INTERVAL_MS = 5000;

/** Trying again unasked would only bring back the same dialog or the same answer. */
const NEEDS_USER: readonly unknown[] = ['notBonded', 'noFreeSlot', 'consentRefused'];

interface Services extends Pick<BasePorts, 'reportError'> {
  connect: Connect;
  announce: () => void;
}

/** Keeps one paired device in sync: waits for it, reads it, rests, and waits again. */
export function createWatcher(context: Context, services: Services, pairing: Pairing) {
  const { appState } = context;
  const { bleId, driver } = pairing;
  const { sleeps, type, mayRaiseWarning } = DRIVERS[driver];
  const isPolled = type === 'tracker';
  const transfers = createTransfers(context, services, pairing);
  const awaitingOutcome: ((status: DeviceStatus) => void)[] = [];
  let status: DeviceStatus = 'paired';
  let openLink: Link | undefined;
  let running: AbortController | undefined;
  let ended = Promise.resolve();

  const isWanted = () => sleeps || appState.isActive();

  function setStatus(next: DeviceStatus) {
    if (next === status) return;
    status = next;
    services.announce();
    if (next !== 'syncing') for (const resolve of awaitingOutcome.splice(0)) resolve(next);
  }

  async function read(link: Link, signal: AbortSignal) {
    const show = (next: DeviceStatus) => signal.aborted || setStatus(next);
    openLink = link;
    if (signal.aborted) void link.close();
    show('syncing');
    const problem = await transfers.run(link, (report) => {
      show(report.type === 'caughtUp' ? 'paired' : 'syncing');
      if (report.type === 'caughtUp' && !isWanted()) void link.close();
    });
    openLink = undefined;
    return problem ?? 'paired';
  }

  /** Resolves with whether all queued reports are saved. */
  async function retrySave() {
    const isSaved = await transfers.saveLeftovers();
    if (isSaved && status === 'notSaved') setStatus('paired');
    return isSaved;
  }

  async function retrySaveUntilAborted(signal: AbortSignal) {
    while (transfers.hasUnsaved()) {
      await delay(SAVE_RETRY_INTERVAL_MS, signal);
      if (signal.aborted) return;
      await retrySave();
    }
  }

  /** A connection can be pending for days, and queued reports must not wait for it. */
  async function connectWhileRetryingSave(options: Parameters<Connect>[1]) {
    const retryController = new AbortController();
    const [link] = await Promise.all([
      services.connect(bleId, options).finally(() => retryController.abort()),
      retrySaveUntilAborted(retryController.signal),
    ]);
    return link;
  }

  /** Null if a patient attempt failed, which says nothing about the device. */
  async function visit(patient: boolean, signal: AbortSignal): Promise<DeviceStatus | null> {
    if (!(await retrySave()) && !mayRaiseWarning) return 'notSaved';
    try {
      const link = await connectWhileRetryingSave({ patient, signal });
      if (link) return await read(link, signal);
    } catch (error) {
      if (isFault(error, 'notBonded')) return 'notBonded';
      throw error;
    }
    if (patient) return null;
    return transfers.hasUnsaved() ? 'notSaved' : 'unreachable';
  }

  function rest(failures: number, signal: AbortSignal) {
    if (failures === 0 && isPolled) return delay(TRACKER_INTERVAL_MS, signal);
    const ms = Math.min(SHORT_REST_MS * 2 ** failures, MINUTE_MS * (isPolled ? 5 : 0.5));
    // In the background the next attempt must be under way before the system suspends the app.
    return failures <= QUICK_RETRIES ? delayWhileOpen(ms, signal, appState) : delay(ms, signal);
  }

  async function watch(first: Link | 'now' | 'whenAwake', signal: AbortSignal) {
    const isStopped = () => signal.aborted;
    let outcome = await (typeof first === 'string'
      ? visit(first === 'whenAwake', signal)
      : read(first, signal));
    for (let failures = 0; !isStopped();) {
      if (outcome) setStatus(outcome);
      if (NEEDS_USER.includes(outcome) || !isWanted()) return;
      // No backoff for a cuff on a full disk: the next reading may be critical.
      const wasRead = outcome === 'paired' || (outcome === 'notSaved' && mayRaiseWarning);
      failures = wasRead ? 0 : failures + 1;
      await rest(failures, signal);
      if (isStopped()) return;
      outcome = await visit(!isPolled || failures > 0, signal);
    }
  }

  function start(first: Parameters<typeof watch>[0]) {
    running?.abort();
    void openLink?.close();
    const controller = (running = new AbortController());
    if (first !== 'whenAwake') setStatus('syncing');
    ended = ended
      .then(() => watch(first, controller.signal))
      .catch((error: unknown) => {
        services.reportError(error);
        setStatus('interrupted');
      })
      .finally(() => controller.abort());
  }

  /** Resolves once what has arrived is saved. */
  function stop() {
    running?.abort();
    void openLink?.close();
    if (status === 'syncing') setStatus('paired');
    return ended;
  }

  /** Resolves with the status after the running sync, or at once if none is running. */
  async function waitForSync(): Promise<DeviceStatus> {
    return status === 'syncing' ? new Promise((resolve) => awaitingOutcome.push(resolve)) : status;
  }

  return {
    start,
    stop,
    waitForSync,
    status: () => status,
    isSettling: (id: string) => status === 'syncing' && !!openLink && transfers.hasJustHeld(id),

    /** Call whenever the app comes to the front or leaves it. */
    follow() {
      if (status === 'syncing') return;
      if (!isWanted()) void stop();
      else if (isPolled) start('now');
      else if (!running || running.signal.aborted) start('whenAwake');
    },

    /** Resolves with how it went. While the link is open and quiet, there is nothing to fetch. */
    async syncNow(): Promise<DeviceStatus> {
      if (openLink && status === 'paired') {
        await context.commit((tx) => updatePairing(tx, bleId, { lastSyncAt: tx.now }));
        return 'paired';
      }
      if (status !== 'syncing') start('now');
      return waitForSync();
    },
  };
}

export type Watcher = ReturnType<typeof createWatcher>;

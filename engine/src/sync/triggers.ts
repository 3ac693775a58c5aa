import type { Context } from '../context';
import { countDirty } from './outbox';
import type { Network } from './ports';
import type { Runner } from './runner';

/** Several changes in a row go out together. */
const AFTER_CHANGE_MS = 1000;

/** Syncs on opening, after a change or a failure, when the network comes or goes, and in the background. */
export function triggerSyncs(
  context: Context,
  network: Network,
  runner: Runner,
  isSignedIn: () => Promise<boolean>,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Set while there are screens. Without them, nothing may wait for later. */
  let stopListening: (() => void) | undefined;

  function later(work: () => Promise<void>, delayMs: number) {
    clearTimeout(timer);
    if (stopListening) timer = setTimeout(() => context.spawn(work()), delayMs);
  }

  const isBackingOff = () => runner.activity().problem !== null && !runner.activity().isRunning;

  async function pushChanges() {
    if (isBackingOff() || !(await isSignedIn())) return;
    if ((await countDirty(context.sql)) > 0) await runner.run();
  }

  context.onOpen(() => {
    stopListening ??= network.onChange(() => context.spawn(runner.run()));
    return runner.run();
  });
  context.onChange(({ records }) => {
    if (records.size > 0 && !isBackingOff()) later(pushChanges, AFTER_CHANGE_MS);
  });
  // Timers stand still once the app has left the screen.
  context.appState.onChange((isActive) => {
    if (!isActive) context.spawn(pushChanges());
  });
  runner.onFailure((retryInMs) => later(runner.run, retryInMs));
  context.onBackgroundRun(runner.run);
  context.onStop(() => {
    clearTimeout(timer);
    stopListening?.();
    stopListening = undefined;
  });
}

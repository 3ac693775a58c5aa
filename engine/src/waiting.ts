import type { AppState } from './ports';

/** A controller that also aborts when `parent` does. */
export function childController(parent: AbortSignal): AbortController {
  const child = new AbortController();
  const abort = () => child.abort();
  parent.addEventListener('abort', abort);
  child.signal.addEventListener('abort', () => parent.removeEventListener('abort', abort));
  if (parent.aborted) abort();
  return child;
}

/** Ends early if `signal` aborts. In the background it may not end at all: timers stand still. */
export function delay(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    signal.addEventListener('abort', end);
    if (signal.aborted) end();
  });
}

/** A delay that no reading may get stuck behind, and that therefore ends with the foreground. */
export async function delayWhileOpen(ms: number, signal: AbortSignal, appState: AppState) {
  if (!appState.isActive()) return;
  const waiting = childController(signal);
  const stopListening = appState.onChange(() => waiting.abort());
  await delay(ms, waiting.signal);
  stopListening();
  waiting.abort();
}

/** Aborts `controller` if `work` takes longer than `ms`. */
export async function abortIfSlow<T>(work: Promise<T>, ms: number, controller: AbortController) {
  const timer = setTimeout(() => controller.abort(), ms);
  try {
    return await work;
  } finally {
    clearTimeout(timer);
  }
}

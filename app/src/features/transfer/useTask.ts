import type { TaskOptions } from '@abt/engine';
import { useEffect, useRef, useState } from 'react';

export interface Progress {
  activity: 'reading' | 'storing' | 'preparing' | 'undoing';
  done: number;
}

/** Runs long work of the engine. Leaving the screen cancels it. */
export function useTask() {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [error, setError] = useState<unknown>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function run(
    activity: Progress['activity'],
    work: (options: Required<TaskOptions>) => Promise<unknown>,
  ) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (done: number) => setProgress({ activity, done });
    setError(null);
    onProgress(0);
    work({ signal, onProgress })
      .catch((failure: unknown) => setError(signal.aborted ? null : failure))
      .finally(() => {
        running.current = null;
        setProgress(null);
      });
  }

  return { progress, error, run, cancel: () => running.current?.abort() };
}

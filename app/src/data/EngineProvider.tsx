import type { Change, Engine } from '@abt/engine';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { EngineContext } from './engine';
import { createQueryClient } from './queryClient';
import { createRefresh } from './refresh';
import { TodayContext } from './today';

const MIDNIGHT_CHECK_MS = 5000;

/** Starts the engine, and keeps what the screens show in step with it. */
export function EngineProvider({ engine, children }: PropsWithChildren<{ engine: Engine }>) {
  const [client] = useState(() => createQueryClient(engine.pauseBulkWrites));
  const [today, setToday] = useState(engine.time.today);

  useEffect(() => {
    const refreshQueries = createRefresh(client, engine.pauseBulkWrites);
    let shownDate = engine.time.today();
    const refreshScreens = (change?: Change) => {
      shownDate = engine.time.today();
      setToday(shownDate);
      refreshQueries(change);
    };
    const timer = setInterval(() => {
      if (engine.time.today() !== shownDate) refreshScreens();
    }, MIDNIGHT_CHECK_MS);
    const stoppers = [
      engine.onChange(refreshScreens),
      engine.appState.onChange(() => refreshScreens()),
      engine.start(),
    ];
    return () => {
      clearInterval(timer);
      for (const stop of stoppers) stop();
    };
  }, [engine, client]);

  return (
    <EngineContext value={engine}>
      <QueryClientProvider client={client}>
        <TodayContext value={today}>{children}</TodayContext>
      </QueryClientProvider>
    </EngineContext>
  );
}

import type { Engine } from '@abt/engine';
import { useSuspenseQuery, type QueryKey } from '@tanstack/react-query';
import { requiredContext } from '../ui/requiredContext';

export const [EngineContext, useEngine] = requiredContext<Engine>('Engine');

/** Suspends until read. It is read again after every change, on opening and at midnight. */
export function useEngineQuery<Data>(
  queryKey: QueryKey,
  read: (engine: Engine) => Promise<Data>,
): Data {
  const engine = useEngine();
  return useSuspenseQuery({ queryKey, queryFn: () => read(engine) }).data;
}

import { reactionTo, type Reaction } from '@abt/core';
import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useCompanionState } from './queries';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The latest reaction. What happens unwatched, or in the background, waits until it can be seen. */
export function useReaction(isWatched = true): Reaction | null {
  const state = useCompanionState();
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const [seen, setSeen] = useState(state);
  const [reaction, setReaction] = useState<Reaction | null>(null);

  if (isWatched && isInFront && state !== seen) {
    setSeen(state);
    setReaction(reactionTo(state, seen) ?? reaction);
  }
  return reaction;
}

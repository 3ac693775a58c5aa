import {
  startTransition,
  Suspense,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';

/**
 * A suspended transition blocks all others, and after five seconds React renders each of its
 * attempts without yielding.
 */
const TRANSITION_TIMEOUT_MS = 3000;

interface Props extends PropsWithChildren {
  /** Postpones the mount, so that it does not delay another. Mounted children stay. */
  isPaused?: boolean;
}

/**
 * Shows its children as soon as they have their data. They mount in a transition: once a fallback
 * has been shown, even an empty one, React may hold the content back for 300 ms.
 */
export function WhenReady({ isPaused = false, children }: Props) {
  const [isMounted, setMounted] = useState(false);
  const [hasTimedOut, setTimedOut] = useState(false);

  useLayoutEffect(() => {
    if (isMounted) return;
    startTransition(() => setMounted(!isPaused));
    if (isPaused) return;
    const timer = setTimeout(() => setTimedOut(true), TRANSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isMounted, isPaused]);

  // A transition does not wait for a `Suspense` that it mounts itself.
  if (hasTimedOut && !isMounted) return null;
  return <Suspense>{isMounted && children}</Suspense>;
}

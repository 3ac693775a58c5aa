import {
  startTransition,
  Suspense,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';

/**
 * Shows its children as soon as they have their data. They mount in a transition: once a fallback
 * has been shown, even an empty one, React may hold the content back for 300 ms.
 */
export function WhenReady({ children }: PropsWithChildren) {
  const [hasBegun, setBegun] = useState(false);
  useLayoutEffect(() => startTransition(() => setBegun(true)), []);
  return <Suspense>{hasBegun && children}</Suspense>;
}

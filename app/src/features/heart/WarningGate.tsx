import type { PropsWithChildren } from 'react';

export function WarningGate({ children }: PropsWithChildren) {
  return children;
}

import type { ReactElement } from 'react';
import { Boundary } from '../ui/Boundary';
import { Screen } from '../ui/Screen';

export const screenLayout = ({ children }: { children: ReactElement }) => (
  <Boundary frame={(title, failure) => <Screen title={title}>{failure}</Screen>}>
    {children}
  </Boundary>
);

import { Suspense, type PropsWithChildren } from 'react';
import { useIsOnboarded } from '../data/profile';
import { AccountPrompts } from '../features/account/AccountPrompts';
import { Cheers } from '../features/companion/Cheers';
import { WarningGate } from '../features/heart/WarningGate';
import { NotificationRouter } from '../features/reminders/NotificationRouter';
import { Boundary } from '../ui/Boundary';
import { SheetHost } from '../ui/overlay/SheetHost';

/** What can appear over any screen. The critical warning covers all else. */
export function Overlays({ children }: PropsWithChildren) {
  const isOnboarded = useIsOnboarded();
  return (
    <WarningGate>
      <SheetHost>
        {children}
        <Suspense>
          <AccountPrompts />
          <NotificationRouter />
        </Suspense>
        {isOnboarded && (
          <Boundary frame={() => null}>
            <Cheers />
          </Boundary>
        )}
      </SheetHost>
    </WarningGate>
  );
}

import { Suspense, type PropsWithChildren } from 'react';
import { AccountPrompts } from '../features/account/AccountPrompts';
import { WarningGate } from '../features/heart/WarningGate';
import { NotificationRouter } from '../features/reminders/NotificationRouter';
import { SheetHost } from '../ui/overlay/SheetHost';

/** What can appear over any screen. The critical warning covers all else. */
export function Overlays({ children }: PropsWithChildren) {
  return (
    <WarningGate>
      <SheetHost>
        {children}
        <Suspense>
          <AccountPrompts />
          <NotificationRouter />
        </Suspense>
      </SheetHost>
    </WarningGate>
  );
}

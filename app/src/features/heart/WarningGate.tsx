import type { Warning } from '@abt/engine';
import type { PropsWithChildren } from 'react';
import { useCommand } from '../../data/useCommand';
import { Layer } from '../../ui/overlay/Layer';
import { TapShield } from '../../ui/overlay/TapShield';
import { usePendingWarning } from './queries';
import { WarningScreen } from './WarningScreen';

/** Covers the app while a critical reading waits to be read. What was open stays as it was. */
export function WarningGate({ children }: PropsWithChildren) {
  const pending = usePendingWarning();
  const dismiss = useCommand(({ heart }, read: Warning) => heart.dismissWarning(read));
  // It goes at the tap, not at the write: a full disk must not lock anyone in.
  const warning = pending === dismiss.variables ? null : pending;
  return (
    <>
      <Layer covered={warning !== null}>{children}</Layer>
      {warning && (
        <Layer key={warning.reading.id} covered={false}>
          <WarningScreen warning={warning} onDismiss={() => dismiss.mutate(warning)} />
        </Layer>
      )}
      <TapShield key={`above ${warning?.reading.id ?? 'app'}`} />
    </>
  );
}

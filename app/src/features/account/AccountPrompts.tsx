import { useEffect } from 'react';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { ErasedSheet } from './ErasedSheet';
import { OtherAccountSheet } from './OtherAccountSheet';
import { useAccountStatus } from './queries';

/** Asks what cannot wait, over whichever screen is open. */
export function AccountPrompts() {
  const openSheet = useOpenSheet();
  const { mode } = useAccountStatus();

  useEffect(() => {
    if (mode === 'undecided') openSheet(<OtherAccountSheet />);
    if (mode === 'erased') openSheet(<ErasedSheet />);
  }, [mode, openSheet]);

  return null;
}

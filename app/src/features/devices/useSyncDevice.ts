import type { PairedDevice } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { useToast } from '../../ui/overlay/Toast';

/** A sync can be over before it shows, so success is said aloud. A failure stays on screen. */
export function useSyncDevice({ bleId }: PairedDevice) {
  const { t } = useTranslation();
  const toast = useToast();
  return useCommand(async ({ devices }) => {
    if ((await devices.sync(bleId)) === 'paired') toast({ message: t('devices.upToDate') });
  }).mutate;
}

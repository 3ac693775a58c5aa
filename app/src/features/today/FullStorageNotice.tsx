import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** From a write that found no room until one that succeeds. */
export function FullStorageNotice() {
  const { t } = useTranslation();
  const { storage } = useEngine();
  if (!useSyncExternalStore(storage.onChange, storage.isFull)) return null;
  return (
    <Notice kind="attention" title={t('today.full.title')} message={t('today.full.message')}>
      <Button small variant="quiet" label={t('common.close')} onPress={storage.dismiss} />
    </Notice>
  );
}

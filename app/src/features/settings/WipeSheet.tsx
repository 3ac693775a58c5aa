import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { TypedConfirmSheet } from '../../ui/form/TypedConfirmSheet';
import { Sheet } from '../../ui/overlay/Sheet';
import { Text } from '../../ui/Text';
import { useAccountStatus } from '../account/queries';
import { UnsyncedWarning } from '../account/UnsyncedWarning';

export function WipeSheet() {
  const { t } = useTranslation();
  const { wipe } = useEngine();
  const { isDeletionPending } = useAccountStatus();

  if (isDeletionPending) {
    return (
      <Sheet title={t('settings.wipe.title')}>
        <UnsyncedWarning />
      </Sheet>
    );
  }
  return (
    <TypedConfirmSheet
      title={t('settings.wipe.title')}
      confirmLabel={t('settings.wipe.confirm')}
      onConfirm={wipe}
    >
      <Text>{t('settings.wipe.message')}</Text>
      <UnsyncedWarning />
    </TypedConfirmSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { TypedConfirmSheet } from '../../ui/form/TypedConfirmSheet';
import { Text } from '../../ui/Text';
import { UnsyncedWarning } from '../account/UnsyncedWarning';

export function WipeSheet() {
  const { t } = useTranslation();
  return (
    <TypedConfirmSheet
      title={t('settings.wipe.title')}
      confirmLabel={t('settings.wipe.confirm')}
      onConfirm={useEngine().wipe}
    >
      <Text>{t('settings.wipe.message')}</Text>
      <UnsyncedWarning />
    </TypedConfirmSheet>
  );
}

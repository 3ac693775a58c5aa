import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlay/Sheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Text } from '../../ui/Text';
import { WipeSheet } from '../settings/WipeSheet';
import { useAccountStatus } from './queries';

export function ErasedSheet() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { email } = useAccountStatus();
  const keep = useCommand(({ account }) => account.signOut());

  return (
    <Sheet
      title={t('account.erased.title')}
      onDismiss={keep.mutate}
      footer={
        <>
          <Button label={t('account.erased.keep')} onPress={keep.mutate} />
          <Button
            label={t('account.erased.wipe')}
            variant="plainDestructive"
            onPress={() => openSheet(<WipeSheet />)}
          />
        </>
      }
    >
      <Text>{t('account.erased.message', { email })}</Text>
    </Sheet>
  );
}

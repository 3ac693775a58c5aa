import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { TypedConfirmSheet } from '../../ui/form/TypedConfirmSheet';
import { List, ListRow } from '../../ui/List';
import { Sheet } from '../../ui/overlay/Sheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Text } from '../../ui/Text';
import { useAccountStatus } from './queries';
import { UnsyncedWarning } from './UnsyncedWarning';

export function OtherAccountSheet() {
  const { t } = useTranslation();
  const { account } = useEngine();
  const openSheet = useOpenSheet();
  const { email, newcomerEmail: newcomer } = useAccountStatus();
  const upload = useCommand(() => account.decide('upload'));
  const cancel = useCommand(() => account.signOut());

  const askToWipe = () =>
    openSheet(
      <TypedConfirmSheet
        title={t('account.other.wipe')}
        confirmLabel={t('settings.wipe.confirm')}
        onConfirm={() => account.decide('wipe')}
      >
        <Text>{t('settings.wipe.message')}</Text>
        {email !== newcomer && <UnsyncedWarning />}
      </TypedConfirmSheet>,
    );

  return (
    <Sheet
      title={t('account.other.title')}
      onDismiss={cancel.mutate}
      footer={<Button label={t('account.other.cancel')} variant="plain" onPress={cancel.mutate} />}
    >
      <Text>
        {email === newcomer
          ? t('account.other.sameAddress', { email })
          : t('account.other.message', { email, newcomer })}
      </Text>
      <List>
        <ListRow
          title={t('account.other.upload')}
          detail={t('account.other.uploadHint', { newcomer })}
          onPress={upload.mutate}
        />
        <ListRow
          title={t('account.other.wipe')}
          titleColor="danger"
          detail={t('account.other.wipeHint', { newcomer })}
          onPress={askToWipe}
        />
      </List>
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useLanguage } from '../../i18n/useLanguage';
import { TypedConfirmSheet } from '../../ui/form/TypedConfirmSheet';
import { ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { useToast } from '../../ui/overlay/Toast';
import { Text } from '../../ui/Text';
import { useAccountStatus } from './queries';

function DeletionSheet() {
  const { t } = useTranslation();
  const { account } = useEngine();
  const toast = useToast();
  const language = useLanguage();
  const { hasAccount, mode, email } = useAccountStatus();

  async function request() {
    const outcome = await account.requestDeletion(language);
    toast({ message: t(`account.deletion.outcomes.${outcome}`) });
  }

  return (
    <TypedConfirmSheet
      title={t('account.deletion.title')}
      confirmLabel={t('account.deletion.confirm')}
      onConfirm={request}
    >
      <Text>
        {hasAccount ? t('account.deletion.message', { email }) : t('account.deletion.noAccount')}
      </Text>
      {hasAccount && mode !== 'cloud' && <Notice message={t('account.deletion.signInFirst')} />}
    </TypedConfirmSheet>
  );
}

export function DeletionRequestRow() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <ListRow
      title={t('account.deletion.title')}
      titleColor="danger"
      detail={useAccountStatus().isDeletionPending ? t('account.pending.title') : undefined}
      onPress={() => openSheet(<DeletionSheet />)}
    />
  );
}

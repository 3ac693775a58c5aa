import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useAccountStatus, useUnsyncedCount } from './queries';

/** What wiping the phone means for its account. */
export function UnsyncedWarning() {
  const { t } = useTranslation();
  const format = useFormat();
  const { hasAccount, isDeletionPending, email } = useAccountStatus();
  const count = useUnsyncedCount();

  if (isDeletionPending)
    return <Notice kind="attention" message={t('account.refusals.deletionPending')} />;
  if (!hasAccount) return null;
  return (
    <>
      <Text>{t('account.wipe.accountStays', { email })}</Text>
      {count > 0 && (
        <Notice
          kind="attention"
          message={t('account.wipe.unsynced', { count, amount: format.number(count) })}
        />
      )}
    </>
  );
}

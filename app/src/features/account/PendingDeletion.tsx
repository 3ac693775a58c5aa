import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ConfirmSheet } from '../../ui/overlay/ConfirmSheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { useAccountStatus, useSyncActivity } from './queries';

export function PendingDeletion() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const language = useLanguage();
  const { mode, email } = useAccountStatus();
  const { isRunning, problem } = useSyncActivity();
  const retry = useCommand(({ account }) => account.requestDeletion(language));
  const withdraw = useCommand(({ account }) => account.withdrawDeletion());
  const isSignedIn = mode === 'cloud';

  const askToWithdraw = () =>
    openSheet(
      <ConfirmSheet
        title={t('account.withdraw.title')}
        message={t('account.withdraw.message')}
        confirmLabel={t('account.withdraw.action')}
        onConfirm={withdraw.mutate}
      />,
    );

  if (isSignedIn && !problem) return <Notice message={t('account.pending.running')} />;
  return (
    <Notice
      kind="attention"
      title={t('account.pending.title')}
      message={isSignedIn ? t('account.pending.message') : t('account.pending.signIn', { email })}
    >
      <Button small variant="quiet" label={t('account.withdraw.action')} onPress={askToWithdraw} />
      <Button
        small
        label={t(isSignedIn ? 'common.retry' : 'account.signIn')}
        busy={isRunning || retry.isPending}
        onPress={retry.mutate}
      />
    </Notice>
  );
}

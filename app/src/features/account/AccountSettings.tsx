import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { List, ListRow, SectionTitle } from '../../ui/List';
import { ConfirmSheet } from '../../ui/overlay/ConfirmSheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { LastSyncRow } from './LastSyncRow';
import { PendingDeletion } from './PendingDeletion';
import { useAccountStatus } from './queries';
import { SyncNotices } from './SyncNotices';
import { SyncProgress } from './SyncProgress';
import { useSignIn } from './useSignIn';

const STORAGE_MODES = ['local', 'cloud'] as const;

export function AccountSettings() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { mode, email, isDeletionPending } = useAccountStatus();
  const signIn = useSignIn();
  const signOut = useCommand(({ account }) => account.signOut());
  const storage = mode === 'cloud' || mode === 'expired' ? 'cloud' : 'local';

  const askToSignOut = () =>
    openSheet(
      <ConfirmSheet
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={signOut.mutate}
      />,
    );
  const switchTo = { local: askToSignOut, cloud: signIn.onPress };

  if (isDeletionPending) {
    return (
      <>
        <SectionTitle>{t('account.title')}</SectionTitle>
        <PendingDeletion />
      </>
    );
  }
  return (
    <>
      <List title={t('account.title')}>
        <Stack gap="sm" style={{ paddingVertical: space.md }}>
          <Text variant="label">{t('account.storage')}</Text>
          <Segmented
            label={t('account.storage')}
            options={STORAGE_MODES.map((value) => ({ value, label: t(`account.modes.${value}`) }))}
            value={storage}
            onChange={(chosen) => {
              if (chosen !== storage) switchTo[chosen]();
            }}
          />
          <Text variant="note" color="muted">
            {t(`account.modeHints.${storage}`)}
          </Text>
          {storage === 'local' && (
            <Button small variant="secondary" label={t('account.signIn')} {...signIn} />
          )}
        </Stack>
        {mode === 'cloud' && <LastSyncRow />}
        {storage === 'cloud' && (
          <ListRow
            title={t('account.signOut.action')}
            detail={email ?? undefined}
            onPress={askToSignOut}
          />
        )}
      </List>
      <SyncProgress />
      {storage === 'cloud' && <SyncNotices />}
    </>
  );
}

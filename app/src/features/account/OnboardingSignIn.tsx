import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useAccountStatus, useSyncActivity } from './queries';
import { SyncNotices } from './SyncNotices';
import { SyncProgress } from './SyncProgress';
import { useSignIn } from './useSignIn';

/** If the account has a profile, its arrival ends onboarding. Otherwise the user goes on to type one. */
function SignedIn() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, lastSyncAt } = useAccountStatus();
  const { problem, isRunning } = useSyncActivity();
  const sync = useCommand(({ account }) => account.sync());
  const signOut = useCommand(({ account }) => account.signOut());
  const isLoading = lastSyncAt === null;

  return (
    <>
      <Text color="muted" align="center">
        {t('account.signedInAs', { email })}
      </Text>
      <SyncProgress />
      {isLoading && problem ? (
        <>
          <SyncNotices />
          <Button label={t('common.retry')} busy={isRunning} onPress={sync.mutate} />
        </>
      ) : (
        <Button
          label={t(isLoading ? 'account.loading' : 'account.continue')}
          busy={isLoading}
          onPress={() => navigation.navigate('AboutYou')}
        />
      )}
      <Button label={t('account.signOut.action')} variant="plain" onPress={signOut.mutate} />
    </>
  );
}

/** Its child is the way on without an account. */
export function OnboardingSignIn({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  if (useAccountStatus().mode === 'cloud') return <SignedIn />;
  return (
    <>
      {children}
      <Button label={t('account.signIn')} variant="secondary" {...signIn} />
    </>
  );
}

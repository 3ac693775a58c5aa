import type { NotificationTrouble } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { useShell } from '../../shell';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useNotificationAccess } from './queries';

/** Says what is in the way, and leads to where it can be mended. */
export function TroubleNotice({ trouble }: { trouble: NotificationTrouble }) {
  const { t } = useTranslation();
  const shell = useShell();
  const mend = useCommand<unknown>(({ reminders }) => {
    if (trouble === 'notAccepted') return reminders.renew();
    return trouble === 'inexact' ? reminders.openExactAlarmSettings() : shell.openSettings();
  });
  return (
    <Notice kind="attention" {...t(`reminders.trouble.${trouble}`, { returnObjects: true })}>
      <Button
        small
        label={t(trouble === 'notAccepted' ? 'common.retry' : 'common.openSettings')}
        onPress={mend.mutate}
      />
    </Notice>
  );
}

/** Nothing while notifications are allowed. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { permission } = useNotificationAccess();
  const ask = useCommand(({ reminders }) => reminders.askPermission());
  if (permission === 'granted') return null;
  if (permission === 'denied') return <TroubleNotice trouble="denied" />;
  return (
    <Notice message={t('reminders.needsPermission')}>
      <Button small label={t('reminders.allow')} onPress={ask.mutate} />
    </Notice>
  );
}

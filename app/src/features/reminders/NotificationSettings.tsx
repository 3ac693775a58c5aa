import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { List, ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { AlarmsRow } from './AlarmsRow';
import { HabitReminderSheet } from './HabitReminderSheet';
import { PermissionNotice } from './notices';
import { useHabitReminders, useNotificationAccess } from './queries';
import { SittingRemindersToggle } from './SittingRemindersRow';

export function NotificationSettings() {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const { permission, isExact } = useNotificationAccess();
  const habits = useHabitReminders();
  const allowExact = useCommand(({ reminders }) => reminders.openExactAlarmSettings());
  return (
    <>
      <List title={t('reminders.title')}>
        <AlarmsRow />
        {habits.length === 0 && (
          <ListRow title={t('reminders.habit.all')} detail={t('reminders.habit.none')} />
        )}
        {habits.map(({ userHabitId, title, status, time }) => (
          <ListRow
            key={userHabitId}
            title={title[language]}
            detail={t(status === 'active' ? 'reminders.habit.title' : 'reminders.habit.paused')}
            trailing={format.time(time)}
            onPress={() => openSheet(<HabitReminderSheet userHabitId={userHabitId} time={time} />)}
          />
        ))}
        <SittingRemindersToggle label={t('reminders.sittings.title')} />
        <ListRow
          title={t('reminders.channels.warning')}
          detail={t('reminders.warningDetail')}
          trailing={t(permission === 'granted' ? 'reminders.on' : 'reminders.off')}
        />
        {permission === 'granted' && !isExact && (
          <ListRow
            {...t('reminders.allowExact', { returnObjects: true })}
            onPress={allowExact.mutate}
          />
        )}
      </List>
      <PermissionNotice />
    </>
  );
}

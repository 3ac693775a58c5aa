import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { List, ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { HabitReminderSheet } from './HabitReminderSheet';
import { PermissionNotice } from './notices';
import { useHabitReminders } from './queries';

export function HabitReminderRow({ userHabitId }: { userHabitId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const time = useHabitReminders().find((each) => each.userHabitId === userHabitId)?.time;
  return (
    <>
      <List>
        <ListRow
          title={t('reminders.habit.title')}
          trailing={time ? format.time(time) : t('reminders.off')}
          onPress={() => openSheet(<HabitReminderSheet userHabitId={userHabitId} time={time} />)}
        />
      </List>
      {time !== undefined && <PermissionNotice />}
    </>
  );
}

import type { AdoptedHabit } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { List, ListRow } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { HabitReminderSheet } from './HabitReminderSheet';
import { PermissionNotice } from './notices';
import { useHabitReminders } from './queries';

export function HabitReminderRow({ habit: { id, moment } }: { habit: AdoptedHabit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const time = useHabitReminders().find(({ userHabitId }) => userHabitId === id)?.time;
  return (
    <>
      <List>
        <ListRow
          title={t('reminders.habit.title')}
          trailing={time ? format.time(time) : t('reminders.off')}
          onPress={() =>
            openSheet(<HabitReminderSheet userHabitId={id} time={time} moment={moment} />)
          }
        />
      </List>
      {time !== undefined && <PermissionNotice />}
    </>
  );
}

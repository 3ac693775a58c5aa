import { useTranslation } from 'react-i18next';
import { useEngineQuery } from '../../data/engine';
import { useCommand } from '../../data/useCommand';
import { List } from '../../ui/List';
import { ToggleRow } from '../../ui/Toggle';
import { PermissionNotice } from './notices';

const useRemindsOfSittings = () =>
  useEngineQuery(['reminders', 'sittings'], ({ reminders }) => reminders.remindsOfSittings());

export function SittingRemindersToggle({ label }: { label: string }) {
  const { t } = useTranslation();
  const set = useCommand(({ reminders }, isOn: boolean) => reminders.setRemindsOfSittings(isOn));
  return (
    <ToggleRow
      label={label}
      detail={t('reminders.sittings.detail')}
      value={useRemindsOfSittings()}
      onChange={set.mutate}
    />
  );
}

export function SittingRemindersRow() {
  const { t } = useTranslation();
  return (
    <>
      <List>
        <SittingRemindersToggle label={t('reminders.channels.reminder')} />
      </List>
      {useRemindsOfSittings() && <PermissionNotice />}
    </>
  );
}

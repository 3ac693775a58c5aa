import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import Volume from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SectionTitle } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { useToast } from '../../ui/overlay/Toast';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AlarmCard } from './AlarmCard';
import { AlarmSheet } from './AlarmSheet';
import { TroubleNotice } from './notices';
import { useAlarms } from './queries';

export function AlarmsScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const toast = useToast();
  const { alarms, trouble, now } = useAlarms();
  const test = useCommand(async ({ reminders }) => {
    await reminders.testAlarm();
    toast({ message: t('reminders.alarm.testSet') });
  });

  return (
    <Screen
      title={t('reminders.alarm.title')}
      footer={
        <Button
          glyph={Plus}
          label={t('reminders.alarm.add')}
          onPress={() => openSheet(<AlarmSheet />)}
        />
      }
    >
      {trouble && <TroubleNotice trouble={trouble} />}
      {alarms.length === 0 && (
        <EmptyState
          glyph={AlarmClock}
          tone="violet"
          title={t('reminders.alarm.emptyTitle')}
          message={t('reminders.alarm.emptyMessage')}
        />
      )}
      {alarms.map((alarm) => (
        <AlarmCard key={alarm.id} alarm={alarm} now={now} />
      ))}
      <SectionTitle>{t('reminders.alarm.limitsTitle')}</SectionTitle>
      <Card gap="md">
        <Text color="muted">{t('reminders.alarm.limits')}</Text>
        <Button
          small
          variant="secondary"
          glyph={Volume}
          label={t('reminders.alarm.test')}
          onPress={test.mutate}
        />
      </Card>
    </Screen>
  );
}

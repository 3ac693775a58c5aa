import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import { IconButton } from '../../ui/Button';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { Columns } from '../../ui/Stack';
import { SyncBadge } from '../account/SyncBadge';
import { ActivityTile } from '../activity/ActivityTile';
import { BodyTile } from '../body/BodyTile';
import { TodayCompanion } from '../companion/TodayCompanion';
import { HeldReadingsNotice } from '../devices/HeldReadingsNotice';
import { TodayHabits } from '../habits/TodayHabits';
import { TodayTip } from '../habits/TodayTip';
import { HeartTile } from '../heart/HeartTile';
import { TodaySitting } from '../measuring-week/TodaySitting';
import { WeeklyReviewCard } from '../progress/WeeklyReviewCard';
import { HeldUpAlarmNotice } from '../reminders/HeldUpAlarmNotice';
import { SleepTile } from '../sleep/SleepTile';
import { BackupNudge } from '../transfer/BackupNudge';
import { InterruptedNotice } from '../transfer/InterruptedNotice';
import { AddSheet } from './AddSheet';
import { FullStorageNotice } from './FullStorageNotice';

export function TodayScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <Screen
      title={t('common.tabs.Today')}
      overline={useFormat().date(useToday(), 'full')}
      actions={
        <IconButton
          variant="primary"
          glyph={Plus}
          label={t('today.add')}
          onPress={() => openSheet(<AddSheet />)}
        />
      }
    >
      <FullStorageNotice />
      <SyncBadge />
      <TodayCompanion />
      <HeldReadingsNotice />
      <HeldUpAlarmNotice />
      <InterruptedNotice />
      <TodaySitting />
      <Columns>
        <ActivityTile />
        <SleepTile />
      </Columns>
      <Columns>
        <BodyTile />
        <HeartTile />
      </Columns>
      <TodayHabits />
      <WeeklyReviewCard />
      <TodayTip />
      <BackupNudge />
    </Screen>
  );
}

import { ageOn, recommendedSleepHours } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { IconButton } from '../../ui/Button';
import { List } from '../../ui/List';
import { EmptySubject } from '../entries/EmptySubject';
import { LatestEntries } from '../entries/LatestEntries';
import { PeriodCard } from '../entries/PeriodCard';
import { SubjectScreen } from '../entries/SubjectScreen';
import { usePeriod } from '../entries/usePeriod';
import { AlarmsRow } from '../reminders/AlarmsRow';
import { NightCard, NightDetails } from './Night';
import { useFirstSleepDate, useSleepDays } from './queries';
import { SleepChart } from './SleepChart';
import { sleepEntries } from './SleepEntries';
import { SleepSheet } from './SleepSheet';
import { SleepTotals } from './SleepTotals';
import { useSleepHeadline } from './useSleepHeadline';

export function SleepScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { birthDate } = useProfile();
  const firstDate = useFirstSleepDate();
  const period = usePeriod(['day', 'week', 'month', 'year'], 'week', firstDate);
  const { length, range } = period;
  const days = useSleepDays(range);
  const lastDay = days.at(-1);
  const recommended = recommendedSleepHours(ageOn(birthDate, range.to));
  const headline = useSleepHeadline(length, days, recommended);
  const showEntries = () => navigation.navigate('SleepEntries');

  return (
    <SubjectScreen
      title={t('sleep.title')}
      addLabel={t('sleep.add')}
      addSheet={<SleepSheet date={length === 'day' ? range.to : undefined} />}
      onShowEntries={showEntries}
      actions={
        <IconButton
          glyph={AlarmClock}
          label={t('reminders.alarm.title')}
          onPress={() => navigation.navigate('Alarms')}
        />
      }
    >
      {firstDate === null ? (
        <EmptySubject
          subject="sleep"
          title={t('sleep.emptyTitle')}
          message={t('sleep.emptyMessage')}
        />
      ) : (
        <PeriodCard period={period} headline={headline}>
          {length === 'day' ? (
            lastDay && <NightDetails day={lastDay} />
          ) : (
            <SleepChart
              days={days}
              range={range}
              byMonth={length === 'year'}
              recommended={recommended}
            />
          )}
        </PeriodCard>
      )}
      {lastDay && length === 'week' && <NightCard day={lastDay} />}
      <List>
        <AlarmsRow withBadge />
      </List>
      {days.length > 1 && <SleepTotals days={days} />}
      <LatestEntries list={sleepEntries} onShowAll={showEntries} />
    </SubjectScreen>
  );
}

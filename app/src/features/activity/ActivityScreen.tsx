import { findHigherCount } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptySubject } from '../entries/EmptySubject';
import { LatestEntries } from '../entries/LatestEntries';
import { PeriodCard } from '../entries/PeriodCard';
import { SubjectScreen } from '../entries/SubjectScreen';
import { usePeriod } from '../entries/usePeriod';
import { ActivityTotals } from './ActivityTotals';
import { HigherCountNotice } from './HigherCountNotice';
import { HourlyStepsChart } from './HourlyStepsChart';
import { useFirstActivityDate, useWalkedDays } from './queries';
import { stepEntries } from './StepEntries';
import { StepsChart } from './StepsChart';
import { StepsSheet } from './StepsSheet';
import { useActivityHeadline } from './useActivityHeadline';

export function ActivityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstDate = useFirstActivityDate();
  const period = usePeriod(['day', 'week', 'month', 'year'], 'week', firstDate);
  const days = useWalkedDays(period.range);
  const headline = useActivityHeadline(period.length, days);
  const showEntries = () => navigation.navigate('StepEntries');
  const higher = findHigherCount(days);

  return (
    <SubjectScreen
      title={t('activity.title')}
      addLabel={t('activity.add')}
      addSheet={<StepsSheet date={period.length === 'day' ? period.range.to : undefined} />}
      onShowEntries={showEntries}
    >
      {firstDate === null ? (
        <EmptySubject
          subject="activity"
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
        />
      ) : (
        <>
          <PeriodCard period={period} headline={headline}>
            {period.length === 'day' ? (
              <HourlyStepsChart day={days[0]} />
            ) : (
              <StepsChart days={days} range={period.range} byMonth={period.length === 'year'} />
            )}
          </PeriodCard>
          {higher && <HigherCountNotice higher={higher} />}
          {days.length > 0 && <ActivityTotals days={days} isOneDay={period.length === 'day'} />}
          <LatestEntries list={stepEntries} onShowAll={showEntries} />
        </>
      )}
    </SubjectScreen>
  );
}

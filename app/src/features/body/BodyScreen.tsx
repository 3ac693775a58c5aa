import { mayHaveWeightGoal } from '@abt/core';
import type { WeightOverview } from '@abt/engine';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useToday } from '../../data/today';
import { EmptySubject } from '../entries/EmptySubject';
import { LatestEntries } from '../entries/LatestEntries';
import { PeriodCard } from '../entries/PeriodCard';
import { BmiCard } from './BmiCard';
import { BodyFrame } from './BodyFrame';
import { CompositionCards } from './CompositionCards';
import { GoalCard } from './GoalCard';
import { MeasureChart } from './MeasureChart';
import { useWeightOverview } from './queries';
import { useMeasurePeriod } from './useMeasurePeriod';
import { useWeightHeadline } from './useWeightHeadline';
import { weightEntries } from './WeightEntries';

function WeightCard({ overview }: { overview: WeightOverview }) {
  const { period, history } = useMeasurePeriod('weightKg');
  return (
    <PeriodCard period={period} headline={useWeightHeadline(period, history, overview)}>
      <MeasureChart
        measure="weightKg"
        range={period.range}
        history={history}
        goal={overview.goal?.goalKg}
      />
    </PeriodCard>
  );
}

export function BodyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overview = useWeightOverview();
  const offersGoal = mayHaveWeightGoal(useProfile(), useToday());

  return (
    <BodyFrame title={t('body.title')}>
      {overview ? (
        <>
          <WeightCard overview={overview} />
          <BmiCard weight={overview.latest} />
          {offersGoal && <GoalCard overview={overview} />}
          <CompositionCards />
          <LatestEntries
            list={weightEntries}
            onShowAll={() => navigation.navigate('WeightTable')}
          />
        </>
      ) : (
        <EmptySubject
          subject="body"
          title={t('body.emptyTitle')}
          message={t('body.emptyMessage')}
        />
      )}
    </BodyFrame>
  );
}

import { REVIEW_TOPICS, reviewedWeek } from '@abt/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { REVIEW_LOOK } from './looks';
import { useOfferedWeek, useWeeklyReview } from './queries';
import { DoctorStepCard, StepCard } from './StepCard';
import { TopicRow } from './TopicRow';
import { WeekSummary } from './WeekSummary';

function useClosedOffer() {
  const isOffered = useOfferedWeek() !== null;
  const { mutate: closeOffer } = useCommand(({ progress }) => progress.closeOffer());
  useEffect(() => {
    if (isOffered) closeOffer();
  }, [isOffered, closeOffer]);
}

export function WeeklyReviewScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // The arrows count from `chosenWeeksBack`, since `weeksBack` lags while a week is loading.
  const [chosenWeeksBack, setChosenWeeksBack] = useState(0);
  const weeksBack = useDeferredValue(chosenWeeksBack);
  const {
    week,
    firstDate,
    comparisons,
    pressure,
    highlight,
    callsForDoctor,
    step,
    isStepAccepted,
  } = useWeeklyReview(weeksBack);
  const hasEarlier = firstDate !== null && firstDate < reviewedWeek(today, chosenWeeksBack).from;
  const { isLargeText } = useTheme();
  useClosedOffer();

  return (
    <Screen title={t('progress.title')}>
      <Row justify="space-between">
        <IconButton
          glyph={ChevronLeft}
          label={t('entries.earlier')}
          disabled={!hasEarlier}
          onPress={() => setChosenWeeksBack(chosenWeeksBack + 1)}
        />
        <Text aria-live="polite" variant={isLargeText ? 'noteStrong' : 'label'} align="center">
          {format.range(week)}
        </Text>
        <IconButton
          glyph={ChevronRight}
          label={t('entries.later')}
          disabled={chosenWeeksBack === 0}
          onPress={() => setChosenWeeksBack(chosenWeeksBack - 1)}
        />
      </Row>
      {highlight ? (
        <>
          <WeekSummary comparisons={comparisons} pressure={pressure} highlight={highlight} />
          <List>
            {REVIEW_TOPICS.map((topic) => (
              <TopicRow key={topic} topic={topic} comparisons={comparisons} />
            ))}
          </List>
          {callsForDoctor ? (
            <DoctorStepCard week={week} />
          ) : (
            (step || weeksBack === 0) && <StepCard step={step} isAccepted={isStepAccepted} />
          )}
          <Text variant="note" color="muted" style={{ margin: space.xs }}>
            {`${t('progress.method')} ${t('progress.whereToFind')}`}
          </Text>
        </>
      ) : (
        <EmptyState
          {...REVIEW_LOOK}
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
        />
      )}
    </Screen>
  );
}

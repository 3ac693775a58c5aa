import { HOME_LIMIT, measuredDays, weekResult } from '@abt/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { pressureText } from '../heart/pressureTexts';
import { WEEK_LOOK } from './MeasuringWeekRow';
import { useEarlierWeeks, useLatestWeek, useWeek } from './queries';
import { WeekScreen } from './WeekScreen';
import { WeekSheet } from './WeekSheet';

function EarlierWeeks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const weeks = useEarlierWeeks();
  if (weeks.length === 0) return null;
  return (
    <List title={t('measuringWeek.earlier')}>
      {weeks.map((progress) => {
        const { id } = progress.week;
        const { means, verdict } = weekResult(progress);
        return (
          <ListRow
            key={id}
            title={format.range(measuredDays(progress.week))}
            trailing={
              verdict && means.overall ? pressureText(means.overall) : t('measuringWeek.noResult')
            }
            onPress={() => navigation.navigate('EarlierMeasuringWeek', { id })}
          />
        );
      })}
    </List>
  );
}

/** The latest week, or the invitation to a first one. */
export function MeasuringWeekScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const latest = useLatestWeek();
  const start = () => openSheet(<WeekSheet times={latest?.week} />);

  if (latest) {
    return (
      <WeekScreen progress={latest} onStartAnother={start}>
        <EarlierWeeks />
      </WeekScreen>
    );
  }
  return (
    <Screen
      title={t('measuringWeek.title')}
      footer={<Button label={t('measuringWeek.start')} onPress={start} />}
    >
      <EmptyState
        {...WEEK_LOOK}
        title={t('measuringWeek.intro.title')}
        message={t('measuringWeek.intro.message', { limit: pressureText(HOME_LIMIT) })}
      />
    </Screen>
  );
}

export function EarlierWeekScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const progress = useWeek(route.params.id);
  return progress ? (
    <WeekScreen progress={progress} />
  ) : (
    <Screen title={t('measuringWeek.title')}>
      <Notice message={t('measuringWeek.removed')} />
    </Screen>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { PressureRow } from '../heart/PressureEntries';
import { GuidedReading } from './GuidedReading';
import { WEEK_LOOK } from './MeasuringWeekRow';
import { useLatestWeek } from './queries';
import { useWeekTexts } from './useWeekTexts';

const DONE_LOOK = { glyph: Check, tone: 'green' } as const;

/** Follows the clock and the readings alone, so it can be left and taken up again at any point. */
export function SittingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const texts = useWeekTexts();
  const { current, next } = useLatestWeek() ?? {};
  if (current?.state === 'due') {
    const { date, part, readings } = current;
    return <GuidedReading key={`${date} ${part} ${readings.length}`} sitting={current} />;
  }

  const done = current?.state === 'done' ? current : null;
  const footer = next ? (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    <Button
      label={t('measuringWeek.seeResult')}
      onPress={() => navigation.dispatch(StackActions.popTo('MeasuringWeek'))}
    />
  );
  return (
    <Screen
      title={t(done ? `measuringWeek.sitting.title.${done.part}` : 'measuringWeek.title')}
      footer={footer}
    >
      <EmptyState
        {...(done ? DONE_LOOK : WEEK_LOOK)}
        title={t(done ? 'measuringWeek.sitting.done' : 'measuringWeek.sitting.nothingDue')}
        message={next ? texts.whatIsNext(next) : t('measuringWeek.finished')}
      />
      {done && (
        <List>
          {done.readings.map((reading) => (
            <PressureRow key={reading.id} entry={reading} />
          ))}
        </List>
      )}
    </Screen>
  );
}

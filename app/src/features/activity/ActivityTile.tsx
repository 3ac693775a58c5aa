import { lastDays } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import { ProgressBar } from '../../ui/ProgressBar';
import { useTheme } from '../../ui/theme';
import { Tile } from '../entries/Tile';
import { useFirstActivityDate, useWalkedDays } from './queries';
import { useStepsFormat } from './useStepsFormat';

export function ActivityTile() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const steps = useStepsFormat();
  const { stepGoal } = useProfile();
  const [day] = useWalkedDays(lastDays(1, useToday()));
  const placeholder = useFirstActivityDate() === null ? null : t('activity.noneToday');

  const content = day && {
    amounts: steps.amount(day.steps),
    bar: <ProgressBar share={day.steps / stepGoal} color={colors.activity} />,
    note: format.facts(
      format.text(format.distance(day.distanceM)),
      format.text({ value: format.number(day.kcal), unit: t('common.unit.kcal') }),
      day.isKcalEstimated && t('activity.estimated'),
    ),
  };
  return (
    <Tile
      subject="activity"
      title={t('activity.title')}
      content={content ?? placeholder}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}

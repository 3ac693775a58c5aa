import { hasTarget, type CatalogueHabit } from '@abt/core';
import type { HabitProgress } from '@abt/engine';
import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useCommand, useDeleteCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useWeekdays } from '../../i18n/useWeekdays';
import { Button, IconButton } from '../../ui/Button';
import { List, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { Columns } from '../../ui/Stack';
import { StatCard } from '../entries/StatCard';
import { HabitReminderRow } from '../reminders/HabitReminderRow';
import { ArticleBody, ArticleHead } from './Article';
import { HabitCalendar } from './HabitCalendar';
import { OwnHabitSheet } from './OwnHabitSheet';
import { PlanSheet } from './PlanSheet';
import { useHabitFacts } from './useHabitFacts';
import { useTargetText } from './useTargetText';

interface Props {
  habit: HabitProgress;
  /** Missing for a habit that the person wrote. */
  listed?: CatalogueHabit;
}

export function AdoptedHabitPage({ habit, listed }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const format = useFormat();
  const facts = useHabitFacts();
  const weekdays = useWeekdays();
  const targetText = useTargetText();
  const { habitId, metric, target } = habit;
  const isPaused = habit.status === 'paused';
  const pause = useCommand(({ habits }) => habits.pause(habitId));
  const resume = useCommand(({ habits }) => habits.resume(habitId));
  const remove = useDeleteCommand(async ({ habits }) => {
    const undo = await habits.remove(habitId);
    navigation.goBack();
    return undo;
  }, t('habits.removed'));

  const edit = () =>
    openSheet(listed ? <PlanSheet habit={habit} /> : <OwnHabitSheet habit={habit} />);
  const days = (count: number) => ({
    value: format.number(count),
    unit: t('habits.dayUnit', { count }),
  });

  return (
    <Screen
      title={t('habits.habit')}
      actions={<IconButton glyph={Pencil} label={t('habits.edit')} onPress={edit} />}
      footer={
        isPaused && <Button glyph={Play} label={t('habits.resume')} onPress={resume.mutate} />
      }
    >
      <ArticleHead
        id={habitId}
        category={habit.category}
        title={habit.title[useLanguage()]}
        facts={listed ? facts(listed) : t(`habits.category.${habit.category}`)}
      />
      {isPaused && <Notice title={t('habits.paused')} message={t('habits.pausedMessage')} />}
      <Columns>
        <StatCard label={t('habits.currentStreak')} amounts={days(habit.streak)} />
        <StatCard label={t('habits.bestStreak')} amounts={days(habit.bestStreak)} />
      </Columns>
      <HabitCalendar habit={habit} />
      <List>
        <ListRow title={t('habits.days')} trailing={weekdays.text(habit.weekdays)} onPress={edit} />
        {hasTarget(metric) && target !== null && (
          <ListRow
            title={t('habits.target')}
            trailing={targetText(metric, target)}
            onPress={edit}
          />
        )}
      </List>
      <HabitReminderRow habit={habit} />
      {listed && <ArticleBody article={listed} />}
      {metric && <Notice message={t(`habits.automatic.${metric}`)} />}
      {!isPaused && (
        <Button
          glyph={Pause}
          variant="secondary"
          label={t('habits.pause')}
          onPress={pause.mutate}
        />
      )}
      <Button
        glyph={Trash}
        variant="plainDestructive"
        label={t('habits.remove')}
        disabled={remove.isPending}
        onPress={remove.mutate}
      />
    </Screen>
  );
}

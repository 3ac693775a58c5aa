import { hasTarget } from '@abt/core';
import { dueToday, type TodaysHabit } from '@abt/engine';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { Icon, IconBadge } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useSyncActivity } from '../account/queries';
import { useToggleDay } from './commands';
import { DayMark } from './DayMark';
import { useHabits } from './queries';
import { useTargetText } from './useTargetText';

function useProgressText({ metric, target, measured, method }: TodaysHabit): string | null {
  const { t } = useTranslation();
  const targetText = useTargetText();
  if (method === 'auto') return t('habits.checkedByData');
  if (method || !hasTarget(metric) || measured === null || target === null) return null;
  return metric === 'steps'
    ? t('habits.toGo', { amount: targetText(metric, target - measured) })
    : t('habits.asleep', { amount: targetText(metric, measured) });
}

function HabitRow({ habit }: { habit: TodaysHabit }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const { habitId, method, streak } = habit;
  const toggle = useToggleDay(habitId);
  const title = habit.title[useLanguage()];
  const streakText = streak > 0 ? t('habits.streak', { count: streak }) : t('habits.noStreak');
  const progress = useProgressText(habit);

  return (
    <Stack style={!isLargeText && styles.sideBySide}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={method !== null}
        accessibilityHint={progress ?? undefined}
        onPress={() => toggle(habit)}
        style={[styles.checkbox, !isLargeText && { flex: 1 }]}
      >
        <DayMark state={method ? 'done' : 'open'} size={30} />
        <Stack fill>
          <Text variant="label">{title}</Text>
          {progress !== null && (
            <Text variant="note" color="muted">
              {progress}
            </Text>
          )}
        </Stack>
      </Touchable>
      <Touchable
        aria-label={`${t('habits.details')}: ${title}, ${streakText}`}
        onPress={() => navigation.navigate('Habit', { habitId })}
        style={styles.streak}
      >
        {(streak > 0 || isLargeText) && (
          <Text variant="note" color="muted">
            {streak > 0
              ? format.text({
                  value: format.number(streak),
                  unit: t('habits.dayUnit', { count: streak }),
                })
              : t('habits.details')}
          </Text>
        )}
        <Icon glyph={ChevronRight} size={18} color="muted" />
      </Touchable>
    </Stack>
  );
}

function HabitInvitation({ kind }: { kind: 'first' | 'restDay' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The user's habits may not have arrived yet.
  if (useSyncActivity().progress?.direction === 'down') return null;
  return (
    <List>
      <ListRow
        title={t(`habits.${kind}.title`)}
        detail={t(`habits.${kind}.detail`)}
        badge={<IconBadge glyph={CircleCheck} tone="green" />}
        onPress={() => navigation.navigate('Tabs', { screen: 'Habits' })}
      />
    </List>
  );
}

export function TodayHabits() {
  const habits = useHabits();
  const due = dueToday(habits);
  if (due.length === 0) return <HabitInvitation kind={habits.length === 0 ? 'first' : 'restDay'} />;
  return (
    <List>
      {due.map((habit) => (
        <HabitRow key={habit.id} habit={habit} />
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.sm },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  streak: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});

import { addDays, startOfMonth, tallyOfDays, type AdoptedHabit } from '@abt/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import { IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { DayGrid, DaysCard } from './DayGrid';
import { DayMark, dayState } from './DayMark';
import { useHabitDays } from './queries';

const EXPLAINED_STATES = ['done', 'extra', 'missed', 'paused'] as const;

export function HabitCalendar({ habit: { habitId, startedOn } }: { habit: AdoptedHabit }) {
  const { t } = useTranslation();
  const today = useToday();
  const [monthsBack, setMonthsBack] = useState(0);
  const from = startOfMonth(today, -useDeferredValue(monthsBack));
  const days = useHabitDays(habitId, { from, to: addDays(startOfMonth(from, 1), -1) });
  const month = useFormat().date(from, 'monthYear');
  const { checked, due } = tallyOfDays(days, today);
  const states = new Set(days.map((day) => dayState(day, today)));

  return (
    <DaysCard>
      <Row style={{ paddingVertical: space.sm }}>
        <IconButton
          glyph={ChevronLeft}
          label={t('habits.earlierMonth')}
          disabled={startOfMonth(today, -monthsBack) <= startedOn}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Stack fill align="center" aria-live="polite">
          <Text variant="label" align="center">
            {month}
          </Text>
          <Text variant="note" color="muted" align="center">
            {due > 0 ? t('habits.doneOfDays', { checked, count: due }) : t('habits.tapADay')}
          </Text>
        </Stack>
        <IconButton
          glyph={ChevronRight}
          label={t('habits.laterMonth')}
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <DayGrid isMonth habitId={habitId} label={month} days={days} />
      <Row wrap gap="md" justify="center" style={{ padding: space.sm }}>
        {EXPLAINED_STATES.filter((state) => states.has(state)).map((state) => (
          <Row key={state} gap="xs">
            <DayMark state={state} text="" size={14} />
            <Text variant="note" color="muted">
              {t(`habits.day.${state}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </DaysCard>
  );
}

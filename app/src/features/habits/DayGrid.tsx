import { addDays, isoWeekday, type HabitDay } from '@abt/core';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useToggleDay } from './commands';
import { DayMark, dayState } from './DayMark';

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

/** Has almost no side padding, so that the seven columns are as wide as the phone allows. */
export function DaysCard({ children }: PropsWithChildren) {
  return <Card style={styles.card}>{children}</Card>;
}

interface Props {
  habitId: string;
  label: string;
  days: readonly HabitDay[];
  /** Starts its rows on Monday and numbers the days. */
  isMonth?: boolean;
}

/**
 * Rows of seven days. Each day since adoption is a checkbox. Memoized, so that checking a habit
 * does not render the grids of the others.
 */
export const DayGrid = memo(function DayGrid({ habitId, label, days, isMonth }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const toggle = useToggleDay(habitId);
  const first = days[0]?.date ?? today;
  const indent = isMonth ? isoWeekday(first) - 1 : 0;

  return (
    <Row wrap role="group" aria-label={label}>
      {COLUMNS.map((column) => (
        <View key={column} aria-hidden style={styles.column}>
          <Text variant="axis" color="muted">
            {format.date(addDays(first, column - indent), 'weekdayInitial')}
          </Text>
        </View>
      ))}
      {COLUMNS.slice(0, indent).map((column) => (
        <View key={column} style={styles.column} />
      ))}
      {days.map((day) => {
        const state = dayState(day, today);
        const mark = (
          <DayMark state={state} text={isMonth ? String(Number(day.date.slice(8))) : undefined} />
        );
        return state === 'blank' ? (
          <View key={day.date} style={[styles.column, { minHeight: MIN_TOUCH }]}>
            {mark}
          </View>
        ) : (
          <Touchable
            key={day.date}
            role="checkbox"
            aria-label={`${format.date(day.date, 'full')}, ${t(`habits.day.${state}`)}`}
            aria-checked={day.method !== null}
            onPress={() => toggle(day)}
            style={styles.column}
          >
            {mark}
          </Touchable>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: space.xs / 2,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  // Seven columns of `MIN_TOUCH` would wrap in a window narrower than 344.
  column: { width: '14.28%', minWidth: 0, alignItems: 'center', justifyContent: 'center' },
});

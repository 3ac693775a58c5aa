import type { CalendarDate } from '@abt/core';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../data/today';
import { useFormat } from '../../../i18n/useFormat';
import { Row } from '../../Stack';
import { Text } from '../../Text';
import { radius, useTheme } from '../../theme';
import { Touchable } from '../../Touchable';
import { useIsShortWindow } from '../../useIsShortWindow';
import { GRID_HEIGHT, listMonths, listYears } from './views';

interface Props {
  view: 'months' | 'years';
  month: CalendarDate;
  onPick: (month: CalendarDate) => void;
}

/** Twelve months or twelve years to choose from. */
export function CalendarGrid({ view, month, onPick }: Props) {
  const { colors } = useTheme();
  const format = useFormat();
  const today = useToday();
  const isShortWindow = useIsShortWindow();
  const isMonths = view === 'months';
  const options = isMonths ? listMonths(month) : listYears(month, today);
  return (
    <Row wrap style={!isShortWindow && styles.fullHeight}>
      {options.map((option) => (
        <Touchable
          key={option}
          aria-label={format.date(option, isMonths ? 'monthYear' : 'year')}
          disabled={isMonths && option > today}
          onPress={() => onPick(option)}
          style={[styles.cell, option === month && { backgroundColor: colors.accent }]}
        >
          <Text variant="calendar" color={option === month ? 'onAccent' : 'ink'}>
            {format.date(option, isMonths ? 'month' : 'year')}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // As high as the days, so that the header stays where it is when the view changes.
  fullHeight: { height: GRID_HEIGHT, alignContent: 'space-around' },
  cell: {
    width: '33.3%',
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});

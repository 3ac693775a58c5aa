import { startOfMonth, type CalendarDate } from '@abt/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../data/today';
import { useFormat } from '../../../i18n/useFormat';
import { IconButton } from '../../Button';
import { Row } from '../../Stack';
import { Text } from '../../Text';
import { radius, space, useTheme } from '../../theme';
import { Touchable } from '../../Touchable';
import { hasNextPage, MONTHS_PER_PAGE, type CalendarView } from './views';

interface Props {
  view: CalendarView;
  month: CalendarDate;
  onViewChange: (view: CalendarView) => void;
  onMonthChange: (month: CalendarDate) => void;
}

export function CalendarHeader({ view, month, onViewChange, onMonthChange }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const format = useFormat();
  const today = useToday();

  // Drawn as buttons, since they are the only quick way to a date that lies years back.
  const renderViewButton = (target: 'months' | 'years', value: string) => {
    const isOpen = view === target;
    return (
      <Touchable
        aria-label={t(`common.calendar.open.${target}`, { value })}
        aria-expanded={isOpen}
        onPress={() => onViewChange(isOpen ? 'days' : target)}
        style={[styles.viewButton, { backgroundColor: isOpen ? colors.accent : tones.green.soft }]}
      >
        <Text variant="calendar" color={isOpen ? 'onAccent' : 'accent'}>
          {value}
        </Text>
      </Touchable>
    );
  };

  return (
    <Row justify="space-between">
      <IconButton
        glyph={ChevronLeft}
        label={t(`common.calendar.previous.${view}`)}
        onPress={() => onMonthChange(startOfMonth(month, -MONTHS_PER_PAGE[view]))}
      />
      <Row gap="sm" aria-live="polite">
        {renderViewButton('months', format.date(month, 'month'))}
        {renderViewButton('years', format.date(month, 'year'))}
      </Row>
      <IconButton
        glyph={ChevronRight}
        label={t(`common.calendar.next.${view}`)}
        disabled={!hasNextPage(view, month, today)}
        onPress={() => onMonthChange(startOfMonth(month, MONTHS_PER_PAGE[view]))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  viewButton: { justifyContent: 'center', paddingHorizontal: space.md, borderRadius: radius.field },
});

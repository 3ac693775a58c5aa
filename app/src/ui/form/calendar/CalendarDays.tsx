import { dateOfDayNumber, DAY_MS, startOfMonth, type CalendarDate } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { useToday } from '../../../data/today';
import { useTextStyle } from '../../Text';
import { radius, textVariants, useTheme } from '../../theme';
import { GRID_HEIGHT } from './views';

interface Props {
  /** The first day of the month to show. */
  month: CalendarDate;
  selectedDate: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** The picker returns instants in the JavaScript engine's own zone. */
function toCalendarDate(picked: NonNullable<DateType>): CalendarDate {
  const day = new Date(picked.valueOf());
  return dateOfDayNumber(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) / DAY_MS);
}

function usePickerStyles(hasSelection: boolean) {
  const { colors } = useTheme();
  // The picker's labels apply the system's font scale themselves.
  const fontSize = useTextStyle('calendar').fontSize / useWindowDimensions().fontScale;
  const label = { fontFamily: textVariants.body.fontFamily, fontSize, color: colors.ink };
  const cell = { borderRadius: radius.field };
  return {
    day_label: label,
    weekday_label: { ...label, fontSize: 0.8 * fontSize, color: colors.muted },
    today: { ...cell, borderWidth: 1, borderColor: colors.accent },
    disabled_label: { color: colors.outline },
    ...(hasSelection && {
      selected: { ...cell, backgroundColor: colors.accent },
      selected_label: { fontFamily: textVariants.calendar.fontFamily, color: colors.onAccent },
    }),
  };
}

/**
 * The picker's own header has English-only accessibility labels, so it is hidden. The picker is
 * remounted on a date in `month`, because it ignores its `month` prop when `year` changes too.
 */
export function CalendarDays({ month, selectedDate, onPick }: Props) {
  const { i18n } = useTranslation();
  const hasSelection = startOfMonth(selectedDate) === month;
  return (
    <DateTimePicker
      key={month}
      mode="single"
      hideHeader
      date={`${hasSelection ? selectedDate : month}T12:00`}
      maxDate={`${useToday()}T23:59`}
      locale={i18n.language}
      firstDayOfWeek={1}
      containerHeight={GRID_HEIGHT}
      styles={usePickerStyles(hasSelection)}
      onChange={({ date }) => {
        if (date) onPick(toCalendarDate(date));
      }}
    />
  );
}

import { dateOfDayNumber, DAY_MS, type CalendarDate } from '@abt/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { useToday } from '../../data/today';
import { Card } from '../Card';
import { IconBadge } from '../Icon';
import { Sheet } from '../overlay/Sheet';
import { useCloseSheet } from '../overlay/sheets';
import { MIN_TOUCH, radius, space, textVariants, useTheme } from '../theme';

interface Props {
  title: string;
  date: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** The picker speaks in instants of the JavaScript engine's own zone. */
function calendarDateOf(picked: NonNullable<DateType>): CalendarDate {
  const day = new Date(picked.valueOf());
  return dateOfDayNumber(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) / DAY_MS);
}

/** Seven columns, and the month and year between the arrows, must fit a width of 320. */
const MAX_TEXT_SCALE = 1.2;

function useCalendarStyles() {
  const { colors, tones, textScale } = useTheme();
  // The picker's labels apply the system's font scale themselves.
  const scale = Math.min(textScale, MAX_TEXT_SCALE) / useWindowDimensions().fontScale;
  const plain = {
    fontFamily: textVariants.body.fontFamily,
    fontSize: 16 * scale,
    color: colors.ink,
  };
  const strong = { ...plain, fontFamily: textVariants.label.fontFamily };
  const selectorLabel = { ...strong, color: colors.accent };
  const arrow = { padding: 0, marginLeft: 0, marginRight: 0 };
  const cell = { borderRadius: radius.field };
  const chosen = { ...cell, backgroundColor: colors.accent };
  const chosenLabel = { ...strong, color: colors.onAccent };
  // Drawn as buttons, since they are the only quick way to a date that lies years back.
  const selector = {
    ...cell,
    minWidth: MIN_TOUCH,
    minHeight: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: tones.green.soft,
  } as const;
  return {
    day_label: plain,
    month_label: plain,
    year_label: plain,
    weekday_label: { ...plain, fontSize: 13 * scale, color: colors.muted },
    button_prev: arrow,
    button_next: arrow,
    month_selector: selector,
    year_selector: selector,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    today: { ...cell, borderWidth: 1, borderColor: colors.accent },
    disabled_label: { color: colors.outline },
    selected: chosen,
    selected_label: chosenLabel,
    selected_month: chosen,
    selected_month_label: chosenLabel,
    selected_year: chosen,
    selected_year_label: chosenLabel,
  };
}

export function CalendarSheet({ title, date, onPick }: Props) {
  const { i18n } = useTranslation();
  const close = useCloseSheet();
  // The picker returns to the month of `date` whenever `onChange` is a new function.
  const pickAndClose = useCallback(
    ({ date: picked }: { date: DateType }) => {
      if (picked) onPick(calendarDateOf(picked));
      close();
    },
    [onPick, close],
  );
  return (
    <Sheet title={title}>
      <Card style={{ padding: space.sm }}>
        <DateTimePicker
          mode="single"
          date={`${date}T12:00`}
          maxDate={`${useToday()}T23:59`}
          locale={i18n.language}
          firstDayOfWeek={1}
          monthsFormat="short"
          monthCaptionFormat="short"
          styles={useCalendarStyles()}
          components={{
            IconPrev: <IconBadge glyph={ChevronLeft} tone="grey" />,
            IconNext: <IconBadge glyph={ChevronRight} tone="grey" />,
          }}
          onChange={pickAndClose}
        />
      </Card>
    </Sheet>
  );
}

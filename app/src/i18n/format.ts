import {
  addDays,
  distanceIn,
  localDate,
  localTime,
  massIn,
  roundToTenths,
  toFeetAndInches,
  type CalendarDate,
  type DateRange,
  type Moment,
  type TimeOfDay,
  type Units,
} from '@abt/core';
import type { TFunction } from 'i18next';
import { halfOf, onTwelveHourDial } from '../ui/form/timeText';
import type { Amount } from '../ui/Quantity';

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'short' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

interface Settings {
  t: TFunction;
  tag: string;
  units: Units;
  uses24HourClock: boolean;
  today: CalendarDate;
}

/** Formatters are slow to create on a phone. */
function cached<Key, Value>(create: (key: Key) => Value) {
  const values = new Map<Key, Value>();
  return (key: Key) => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}

/** With their names written out, these are wider than a small phone at 200 % text. */
const LONG_DATE_STYLES: DateStyle[] = ['full', 'monthYear'];

/** Joins `dateText` with no-break spaces. A long `style` may still wrap after its first word. */
function preventWrapping(dateText: string, style: DateStyle): string {
  const joined = dateText.replaceAll(' ', '\u00A0');
  return LONG_DATE_STYLES.includes(style) ? joined.replace('\u00A0', ' ') : joined;
}

/** Turns stored values into what the user reads, in their language and units. */
export function createFormat({ t, tag, units, uses24HourClock, today }: Settings) {
  const numberFormat = cached(
    (digits: number) =>
      new Intl.NumberFormat(tag, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
  const dateFormat = cached(
    (style: DateStyle) => new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  // Computed once, since every row of a table needs them.
  const yesterday = addDays(today, -1);
  const tomorrow = addDays(today, 1);
  const unitLabels = {
    hour: t('common.unit.hour'),
    minute: t('common.unit.minute'),
    mass: t(`common.unit.mass.${units}`),
    percent: t('common.unit.percent'),
  };

  const number = (value: number, digits = 0) =>
    numberFormat(digits).format(digits === 1 ? roundToTenths(value) : value);
  const upToTenths = (value: number) =>
    number(value, Number.isInteger(roundToTenths(value)) ? 0 : 1);
  const date = (value: CalendarDate, style: DateStyle) =>
    preventWrapping(dateFormat(style).format(Date.parse(value)), style);
  const time = (value: TimeOfDay) =>
    uses24HourClock ? value : `${onTwelveHourDial(value)}\u00A0${t(`common.${halfOf(value)}`)}`;
  const isThisYear = (value: CalendarDate) => value.slice(0, 4) === today.slice(0, 4);

  function day(value: CalendarDate): string {
    if (value === today) return t('common.today');
    if (value === yesterday) return t('common.yesterday');
    if (value === tomorrow) return t('common.tomorrow');
    return date(value, isThisYear(value) ? 'weekdayDayMonth' : 'dayMonthYear');
  }

  function range({ from, to }: DateRange): string {
    if (from === to) return day(from);
    const sameYear = from.slice(0, 4) === to.slice(0, 4);
    const style = (withYear: boolean) => (withYear ? 'dayMonthYear' : 'dayMonth');
    return `${date(from, style(!sameYear))} – ${date(to, style(!sameYear || !isThisYear(to)))}`;
  }

  function duration(totalMin: number): Amount[] {
    const minutes = Math.round(totalMin);
    const inHours = { value: number(Math.floor(minutes / 60)), unit: unitLabels.hour };
    const inMinutes = { value: number(minutes % 60), unit: unitLabels.minute };
    if (minutes < 60) return [inMinutes];
    return minutes % 60 === 0 ? [inHours] : [inHours, inMinutes];
  }

  function height(heightCm: number): Amount[] {
    if (units === 'metric') return [{ value: upToTenths(heightCm), unit: t('common.unit.cm') }];
    const { feet, inches } = toFeetAndInches(heightCm);
    return [
      { value: number(feet), unit: t('common.unit.ft') },
      { value: number(inches), unit: t('common.unit.in') },
    ];
  }

  return {
    uses24HourClock,
    unitLabels,
    number,
    upToTenths,
    date,
    isMonthFirst: () => !/^\d/.test(date(today, 'dayMonth')),
    /** By name where it has one: "Today". */
    day,
    range,
    time,
    moment: (moment: Moment) => `${day(localDate(moment))} ${time(localTime(moment))}`,
    duration,
    height,
    mass: (kg: number): Amount => ({
      value: number(massIn(units, kg), 1),
      unit: unitLabels.mass,
    }),
    distance: (metres: number): Amount => {
      const distance = distanceIn(units, metres);
      return {
        value: number(distance, distance < 100 ? 2 : 0),
        unit: t(`common.unit.distance.${units}`),
      };
    },
    /** Amounts as running text. A number never parts from its unit. */
    text: (amounts: Amount | Amount[]) =>
      [amounts]
        .flat()
        .map(({ value, unit }) => (unit === undefined ? value : `${value}\u00A0${unit}`))
        .join(' '),
    /** Short facts on one line. If it wraps, no line starts with the separator. */
    facts: (...parts: (string | null | undefined | false)[]) =>
      parts.filter(Boolean).join('\u00A0· '),
  };
}

export type Format = ReturnType<typeof createFormat>;

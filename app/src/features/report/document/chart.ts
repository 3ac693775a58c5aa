import {
  chartSpans,
  datesIn,
  dayNumber,
  daysBetween,
  groupBy,
  HOME_LIMIT,
  localDate,
  meanPressure,
  MEASURING_WEEK_DAYS,
  sittingAt,
  takenMoment,
  type Pressure,
  type PressureReading,
} from '@abt/core';
import type { Report } from '@abt/engine';
import { scaleLinear } from 'd3-scale';
import { dateAxis, xOfDate } from '../../../ui/chart/axes';
import { fitLabels } from '../../../ui/chart/labelLayout';
import { html } from './html';
import type { Wording } from './wording';

interface Mark extends Pressure {
  x: number;
  isLeftOut: boolean;
}

const WIDTH = 680;
const HEIGHT = 210;
const PLOT = { left: 28, width: 624, top: 8, bottom: 190 };
const FONT_SIZE = 10;
const MOST_MARKS = 130;

/** Where on its day a group of readings stands, from 0 to 1. */
const SLOTS = {
  day: { start: 0, width: 1 },
  morning: { start: 0.05, width: 0.4 },
  afternoon: { start: 0.4, width: 0.2 },
  evening: { start: 0.55, width: 0.4 },
};

/** A day's readings stand side by side. In a week they stand by sitting, so a missed one is a gap. */
function marksOfReadings({ readings, sittings, result }: Report): Mark[] {
  function slotOf(reading: PressureReading) {
    const moment = takenMoment(reading);
    const { date, part } = sittings
      ? sittingAt(moment)
      : ({ date: localDate(moment), part: 'day' } as const);
    const { start, width } = SLOTS[part ?? 'afternoon'];
    return { start: dayNumber(date) + start, width };
  }
  return [...groupBy(readings, (reading) => slotOf(reading).start)].flatMap(([start, inSlot]) =>
    inSlot.map((reading, index) => ({
      ...reading,
      x: start + (slotOf(reading).width * (index + 1)) / (inSlot.length + 1),
      isLeftOut: result.leftOut.has(reading.id),
    })),
  );
}

const marksOfMeans = ({ columns }: Report): Mark[] =>
  columns.flatMap(({ span, summary }) => {
    const mean = meanPressure(summary);
    return mean
      ? { ...mean, x: (xOfDate(span.from) + xOfDate(span.to)) / 2, isLeftOut: false }
      : [];
  });

function drawing(marks: Mark[], { range }: Report, { format }: Wording) {
  const axis = dateAxis(range, format);
  const x = scaleLinear(axis.domain, [0, PLOT.width]);
  const values = [HOME_LIMIT, ...marks].flatMap(({ systolic, diastolic }) => [systolic, diastolic]);
  const y = scaleLinear([Math.min(...values), Math.max(...values)], [PLOT.bottom, PLOT.top]).nice(
    6,
  );
  // On paper a weekday alone is not enough to find a reading in the list.
  const days = daysBetween(range.from, range.to) < MEASURING_WEEK_DAYS ? datesIn(range) : null;
  const dayLabels = days?.map((date) => ({
    x: xOfDate(date),
    text: format.date(date, 'weekdayDayMonth'),
  }));
  const labels = fitLabels(
    (dayLabels ?? axis.labels).map((label) => ({ ...label, x: x(label.x) })),
    PLOT.width,
    FONT_SIZE,
  );
  const radius = marks.length > MOST_MARKS / 2 ? 2 : 3;

  const gridLine = (value: number) =>
    html` <path d="M0 ${y(value)}h${PLOT.width}" stroke="silver" stroke-width="0.5" />
      <text x="-6" y="${y(value) + 3}" text-anchor="end">${value}</text>`;
  const dayLine = (date: string) =>
    html`<path
      d="M${x(dayNumber(date))} ${PLOT.top}V${PLOT.bottom}"
      stroke="silver"
      stroke-width="0.5"
    />`;
  const limitLine = (value: number) =>
    html` <path d="M0 ${y(value)}h${PLOT.width}" stroke="black" stroke-dasharray="5 4" />
      <text x="${PLOT.width + 6}" y="${y(value) + 3}" font-weight="bold">${value}</text>`;
  const dumbbell = (mark: Mark) =>
    html` <g color="${mark.isLeftOut ? 'gray' : 'black'}" stroke="currentColor">
      <path
        d="M${x(mark.x)} ${y(mark.systolic)}V${y(mark.diastolic)}"
        stroke-width="0.7"
        stroke-dasharray="${mark.isLeftOut ? '2 2' : 'none'}"
      />
      <circle cx="${x(mark.x)}" cy="${y(mark.systolic)}" r="${radius}" fill="currentColor" />
      <circle cx="${x(mark.x)}" cy="${y(mark.diastolic)}" r="${radius}" fill="white" />
    </g>`;

  return html` <svg class="chart" viewBox="${-PLOT.left} 0 ${WIDTH} ${HEIGHT}">
    ${days && days.slice(1).map(dayLine)} ${y.ticks(6).map(gridLine)}
    ${[HOME_LIMIT.systolic, HOME_LIMIT.diastolic].map(limitLine)}
    ${labels.map((label) => html`<text x="${label.x}" y="${HEIGHT - 4}" text-anchor="middle">${label.text}</text>`)}
    ${marks.map(dumbbell)}
  </svg>`;
}

export function chart(report: Report, wording: Wording) {
  const { t, format } = wording;
  const hasRoom = report.readings.length <= MOST_MARKS;
  const marks = hasRoom ? marksOfReadings(report) : marksOfMeans(report);
  const legend = format.facts(
    `● ${t('heart.systolic')}`,
    `○ ${t('heart.diastolic')}`,
    t('report.document.legend.limit'),
    marks.some(({ isLeftOut }) => isLeftOut) && t('report.document.legend.leftOut'),
  );
  return html`
    <div class="pair">
      <h2>${t(`report.document.marks.${hasRoom ? 'reading' : chartSpans(report.range).unit}`)}</h2>
      <span>${legend}</span>
    </div>
    ${drawing(marks, report, wording)}
  `;
}

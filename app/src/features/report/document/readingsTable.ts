import {
  criticalReason,
  localDate,
  PRESSURE_CATEGORIES,
  pressureCategory,
  SOURCES,
  takenMoment,
  type CalendarDate,
  type PressureReading,
} from '@abt/core';
import { forEachPaced, type Report, type Task } from '@abt/engine';
import { pressureText, remarksOn } from '../../heart/pressureTexts';
import { html, type Markup } from './html';
import { sheetHeading } from './sheetHeading';
import type { Wording } from './wording';

/** Yields to the event loop between batches: a report has up to 20,000 rows. */
export async function renderReadingsTable(
  { readings, result }: Report,
  wording: Wording,
  task: Task,
) {
  const { t, format, date, timeOf } = wording;
  // Translated once, since `t` would take most of each row's time.
  const sourceLabels = new Map(SOURCES.map((source) => [source, t(`entries.source.${source}`)]));
  const categoryLabels = new Map(
    PRESSURE_CATEGORIES.map((category) => [category, t(`heart.category.${category}`)]),
  );

  function row(reading: PressureReading, day: string) {
    const isCritical = criticalReason(reading) !== null;
    const exclusion = result.leftOut.get(reading.id);
    const source = sourceLabels.get(reading.source) ?? '';
    const remarks = format.facts(
      isCritical && t('report.document.list.critical'),
      ...remarksOn(t, reading),
      exclusion && t(`report.document.list.${exclusion}`),
    );
    const note = reading.note !== null && html`<div class="note" dir="auto">${reading.note}</div>`;
    return html`
      <tr class="${isCritical && 'strong'}">
        <td>${day}</td>
        <td class="number">${timeOf(reading)}</td>
        <td class="number strong">${pressureText(reading)}</td>
        <td class="number">${reading.pulse ?? '–'}</td>
        <td>${categoryLabels.get(pressureCategory(reading)) ?? ''}</td>
        <td>${reading.edited ? t('entries.edited', { source }) : source}</td>
        <td class="prose">${remarks}${note}</td>
      </tr>
    `;
  }

  const days = new Map<CalendarDate, { label: string; rows: Markup[] }>();
  await forEachPaced(task, readings, (reading) => {
    const takenOn = localDate(takenMoment(reading));
    const day = days.get(takenOn) ?? { label: date(takenOn), rows: [] };
    day.rows.push(row(reading, day.label));
    days.set(takenOn, day);
  });
  const tableBodies: Markup[] = [];
  await forEachPaced(task, [...days.values()], ({ rows }) => {
    tableBodies.push(
      html`<tbody>
        ${rows}
      </tbody>`,
    );
  });

  return html`
    <section class="sheet">
      <table>
        <thead>
          <tr>
            <td colspan="7">${sheetHeading(t('report.document.list.title'), wording)}</td>
          </tr>
          <tr>
            <th>${t('entries.date')}</th>
            <th class="number">${t('entries.time')}</th>
            <th class="number">${t('common.unit.mmHg')}</th>
            <th class="number">${t('heart.pulse')}</th>
            <th>${t('report.document.list.category')}</th>
            <th>${t('report.document.list.source')}</th>
            <th>${t('report.document.list.remarks')}</th>
          </tr>
        </thead>
        ${tableBodies}
      </table>
    </section>
  `;
}

import {
  criticalReason,
  DAY_PARTS,
  HOME_LIMIT,
  HOME_MINIMUM,
  isLowPressure,
  LOW_SYSTOLIC_BELOW,
  PRESSURE_CATEGORIES,
  PRESSURE_THRESHOLDS,
  summarisePressure,
  UNCRITICAL_PULSE,
  type MeanPressure,
  type PressureCategory,
  type PressureReading,
} from '@abt/core';
import type { Report } from '@abt/engine';
import { extent } from 'd3-array';
import { categoryRanges, pressureText, pulseText, withVeryHigh } from '../../heart/pressureTexts';
import { html } from './html';
import type { Wording } from './wording';

/** So many of each kind fit on the first page. */
const MOST_NAMED_READINGS = 5;

export function answer({ result: { means, verdict }, readings }: Report, { t, format }: Wording) {
  const sentence = t(`report.document.answer.${verdict ?? 'tooFew'}`, {
    ...HOME_MINIMUM,
    mean:
      means.overall &&
      format.text({ value: pressureText(means.overall), unit: t('common.unit.mmHg') }),
    limit: pressureText(HOME_LIMIT),
  });
  return html`<p class="answer">${withVeryHigh(t, sentence, summarisePressure(readings))}</p>`;
}

export function meansTable({ result: { means } }: Report, { t, format }: Wording) {
  const row = (label: string, mean: MeanPressure | null) => html`
    <tr>
      <td>${label}</td>
      <td class="number large">${mean ? pressureText(mean) : '–'}</td>
      <td class="number">${mean?.pulse ?? '–'}</td>
      <td class="number">${format.number(mean?.count ?? 0)}</td>
    </tr>
  `;
  return html`
    <section>
      <h2>${t('report.document.means')}</h2>
      <table class="ruled">
        <thead>
          <tr>
            <th></th>
            <th class="number">${t('common.unit.mmHg')}</th>
            <th class="number">${t('heart.pulse')}</th>
            <th class="number">${t('report.document.readings')}</th>
          </tr>
        </thead>
        ${row(t('report.document.overall'), means.overall)}
        ${DAY_PARTS.map((part) => row(t(`measuringWeek.part.${part}`), means[part]))}
      </table>
    </section>
  `;
}

/** A low reading is in the normal category and raises no warning, but a doctor wants to know. */
export function spread({ readings }: Report, { t }: Wording) {
  const ranges = (['systolic', 'diastolic', 'pulse'] as const).flatMap((measure) => {
    const ends = extent(readings, (reading) => reading[measure]);
    if (ends[0] === undefined) return [];
    return t(`report.document.spread.${measure}`, { range: [...new Set(ends)].join('–') });
  });
  const count = readings.filter(isLowPressure).length;
  const low = t('report.document.spread.low', { count, limit: LOW_SYSTOLIC_BELOW });
  return html`<p class="spread">
    ${t('report.document.spread.all', { ranges: ranges.join(', ') })}
    ${count > 0 && html`<span class="strong">${low}</span>`}
  </p>`;
}

export function categoryTable({ result }: Report, { t, format }: Wording) {
  const { count, categories } = summarisePressure(result.counted);
  const ranges = categoryRanges(t);
  function row(category: PressureCategory) {
    const share = count === 0 ? 0 : (100 * categories[category]) / count;
    const percent = share > 0 && share < 1 ? '<1' : format.number(share);
    return html`
      <tr>
        <td>${t(`heart.category.${category}`)}</td>
        <td><small>${ranges[category]}</small></td>
        <td class="prose"><div class="bar" style="width: ${share}%"></div></td>
        <td class="number">${format.number(categories[category])}</td>
        <td class="number strong">${t('report.document.share', { percent })}</td>
      </tr>
    `;
  }
  return html`
    <section class="wide">
      <h2>${t('report.document.categories')}</h2>
      <table class="ruled">
        ${PRESSURE_CATEGORIES.map(row)}
      </table>
    </section>
  `;
}

/** Of all the readings, also those that the means leave out. */
export function notableReadings({ readings }: Report, { t, dateOf, timeOf }: Wording) {
  const row = (reading: PressureReading) => html`
    <tr>
      <td>${dateOf(reading)}, ${timeOf(reading)}</td>
      <td class="number strong">${pressureText(reading)}</td>
      <td class="number">${pulseText(t, reading)}</td>
    </tr>
  `;
  function section(kind: 'critical' | 'irregular', notable: PressureReading[]) {
    const unnamed = notable.length - MOST_NAMED_READINGS;
    const limits = { ...PRESSURE_THRESHOLDS.crisis, ...UNCRITICAL_PULSE };
    return html`
      <section>
        <h2>${t(`report.document.${kind}`, { count: notable.length })}</h2>
        <small>${t(`report.document.${kind}Rule`, limits)}</small>
        <table class="ruled">
          ${notable.slice(-MOST_NAMED_READINGS).map(row)}
        </table>
        ${unnamed > 0 && html`<small>${t('report.document.earlier', { count: unnamed })}</small>`}
      </section>
    `;
  }
  const irregular = readings.filter(({ irregularPulse }) => irregularPulse);
  return [section('critical', readings.filter(criticalReason)), section('irregular', irregular)];
}

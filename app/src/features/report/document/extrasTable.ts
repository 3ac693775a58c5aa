import { chartSpans, mean, type DailyValue, type DateRange } from '@abt/core';
import type { ExtraSeries, Report } from '@abt/engine';
import { bisector, extent } from 'd3-array';
import { html } from './html';
import { sheetHeading } from './sheetHeading';
import type { Wording } from './wording';

const dateBisector = bisector(({ date }: DailyValue) => date);

export function extrasTable({ extras, range }: Report, wording: Wording) {
  if (extras.length === 0) return null;
  const { t, format } = wording;
  const formats = {
    weight: (kg: number) => format.text(format.mass(kg)),
    sleep: (minutes: number) => format.text(format.duration(minutes)),
    activity: (steps: number) => format.number(steps),
  };

  const meanWithin =
    (span: DateRange) =>
    ({ extra, values }: ExtraSeries) => {
      const startIndex = dateBisector.left(values, span.from);
      const endIndex = dateBisector.right(values, span.to);
      const average = mean(values.slice(startIndex, endIndex).map(({ value }) => value));
      return average === null ? null : formats[extra](average);
    };
  function extremes({ extra, values }: ExtraSeries) {
    const ends = extent(values, ({ value }) => value);
    return ends[0] === undefined ? null : ends.map(formats[extra]).join(' – ');
  }
  const days = ({ values }: ExtraSeries) => format.number(values.length);
  const row = (label: string, cell: (series: ExtraSeries) => string | null) => html`
    <tr>
      <td>${label}</td>
      ${extras.map((series) => html`<td class="number">${cell(series) ?? '–'}</td>`)}
    </tr>
  `;

  return html`
    <section class="extras">
      ${sheetHeading(t('report.document.extras.title'), wording)}
      <small>${t('report.document.extras.rows')}</small>
      <table class="ruled">
        <thead>
          <tr>
            <th></th>
            ${extras.map(({ extra }) => html`<th class="number">${t(`report.document.extras.${extra}`)}</th>`)}
          </tr>
        </thead>
        <tbody class="strong">
          ${row(t('report.document.extras.mean'), meanWithin(range))}
          ${row(t('report.document.extras.extremes'), extremes)}
          ${row(t('report.document.extras.days'), days)}
        </tbody>
        ${chartSpans(range).spans.map((span) => row(wording.range(span), meanWithin(span)))}
      </table>
    </section>
  `;
}

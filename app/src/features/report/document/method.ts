import { EXCLUSIONS, groupBy } from '@abt/core';
import type { Report } from '@abt/engine';
import { sittingHours } from '../../measuring-week/sittingHours';
import { html } from './html';
import type { Wording } from './wording';

export function method({ sittings, readings, result }: Report, wording: Wording) {
  const { t, format } = wording;
  const sources = [...groupBy(readings, ({ source }) => source)].map(
    ([source, { length }]) => `${t(`entries.source.${source}`)} (${format.number(length)})`,
  );
  const done = sittings?.filter(({ state }) => state === 'done').length;
  return html`
    <h2>${t('report.document.method.title')}</h2>
    <p>
      ${t(sittings ? 'report.document.method.week' : 'report.document.method.period')}
      ${t('report.document.method.hours', sittingHours(format))}
    </p>
    <p>
      ${t('report.document.method.counted', { readings: wording.readings(result.counted.length), count: result.days })}
      ${sittings && t('report.document.method.sittings', { done, all: sittings.length })}
      ${t('report.document.method.sources', { sources: sources.join(', ') })}
    </p>
  `;
}

export function leftOut({ result, hiddenDuplicates }: Report, { t, readings }: Wording) {
  const byReason = groupBy(result.leftOut.values(), (reason) => reason);
  const lines: string[] = EXCLUSIONS.flatMap((reason) => {
    const count = byReason.get(reason)?.length;
    return count ? t(`report.document.leftOut.${reason}`, { readings: readings(count) }) : [];
  });
  if (hiddenDuplicates > 0) {
    lines.push(t('report.document.leftOut.duplicates', { count: hiddenDuplicates }));
  }
  if (lines.length === 0) lines.push(t('report.document.leftOut.nothing'));
  return html`
    <h2>${t('report.document.leftOut.title')}</h2>
    ${lines.map((line) => html`<p>${line}</p>`)}
  `;
}

import { isStillDue, MEASURING_WEEK_DAYS, type Sitting } from '@abt/core';
import { createTask, type Report } from '@abt/engine';
import { chart } from './chart';
import { extrasTable } from './extrasTable';
import { answer, categoryTable, meansTable, notableReadings, spread } from './findings';
import { html, type Content } from './html';
import { leftOut, method } from './method';
import { renderReadingsTable } from './readingsTable';
import { STYLESHEET } from './stylesheet';
import { createWording, type DocumentSettings, type Wording } from './wording';

function stageOf(sittings: Sitting[]) {
  if (sittings.some(isStillDue)) return 'runningWeek';
  return sittings.some(({ day }) => day === MEASURING_WEEK_DAYS) ? 'week' : 'stoppedWeek';
}

function header({ sittings, range }: Report, { today }: DocumentSettings, wording: Wording) {
  const { t, format, date, person } = wording;
  const kind = sittings && t(`report.document.${stageOf(sittings)}`);
  return html`
    <header>
      <h1>${t('report.document.title')}</h1>
      <p class="large">${format.facts(kind, wording.range(range))}</p>
      <p class="pair">
        <span>${person}</span>
        <small>${t('report.document.created', { date: date(today) })}</small>
      </p>
    </header>
  `;
}

/** One self-contained page of HTML. All that a doctor needs fits on its first sheet of A4. */
export async function reportDocument(report: Report, settings: DocumentSettings) {
  const task = createTask();
  const wording = createWording(settings);
  const { t } = wording;
  const title = `${t('report.fileName')}_${report.range.from}_${report.range.to}`;

  /** Most sections iterate over all readings, so the event loop may run between two of them. */
  async function renderSection(render: (report: Report, wording: Wording) => Content) {
    await task.pace(0);
    return render(report, wording);
  }

  const { source } = html`
    <!doctype html>
    <html lang="${settings.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLESHEET}
      </head>
      <body>
        <main>
          ${header(report, settings, wording)} ${await renderSection(answer)}
          <div class="pair">
            ${await renderSection(meansTable)} ${await renderSection(categoryTable)}
          </div>
          ${await renderSection(spread)} ${await renderSection(chart)}
          <div class="pair">${await renderSection(notableReadings)}</div>
          ${await renderSection(method)} ${await renderSection(leftOut)}
          <footer>${t('report.document.notice')}</footer>
        </main>
        ${await renderReadingsTable(report, wording, task)} ${await renderSection(extrasTable)}
      </body>
    </html>
  `;
  return { html: source, fileName: `${title}.pdf` };
}

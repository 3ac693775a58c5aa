import { reportDocument } from '@abt/app/src/features/report/document/reportDocument';

const LOCALE = { languageTags: ['en-GB'], regionCode: 'GB', uses24HourClock: true };

export async function writeReport(engine, scope, { extras = [], language = 'en', name = '' } = {}) {
  const document = await reportDocument(await engine.report.read(scope, extras), {
    language,
    name,
    profile: await engine.profile.get(),
    locale: LOCALE,
    today: engine.time.today(),
  });
  return { ...document, text: document.html.replace(/(<[^>]*>|\s)+/g, ' ') };
}

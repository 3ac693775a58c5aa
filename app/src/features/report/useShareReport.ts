import type { ReportExtra, ReportScope } from '@abt/engine';
import { useEngine } from '../../data/engine';
import { useProfile } from '../../data/profile';
import { useToday } from '../../data/today';
import type { Language } from '../../i18n/language';
import { useShell } from '../../shell';
import { reportDocument } from './document/reportDocument';

interface Choices {
  scope: ReportScope;
  extras: ReportExtra[];
  language: Language;
  name: string;
}

export function useShareReport() {
  const engine = useEngine();
  const shell = useShell();
  const profile = useProfile();
  const today = useToday();
  return async ({ scope, extras, language, name }: Choices) => {
    const report = await engine.report.read(scope, extras);
    const locale = shell.locale();
    await shell.sharePdf(await reportDocument(report, { language, name, profile, locale, today }));
  };
}

import { fileNameOf, headOf, type Content } from '../files/content';
import { FileRefusal } from '../files/limits';
import { shareOut, type Task } from '../task';
import { readAppleHealth } from './apple/appleHealth';
import { createFindings, type Found } from './findings';
import { readFitbitJson } from './fitbitJson';
import type { Job, Situation } from './job';
import { readTable } from './table/readTable';

async function readerOf(content: Content) {
  const head = await headOf(content);
  if (head.includes('<HealthData')) return readAppleHealth;
  if (/^\s*(\{|\[\s*[{\]])/.test(head) || /\.json$/i.test(content.path)) return readFitbitJson;
  if (/\.xls$/i.test(content.path) && head.includes('\0\0'))
    throw new FileRefusal('fileIsWorkbook');
  if (/^\s*(<|%PDF)/.test(head) || head.includes('\0\0\0\0')) throw new FileRefusal('fileUnknown');
  return readTable;
}

/** Finds the measurements, and stores nothing. A zip's unknown files are passed over. */
export async function readContents(
  contents: Content[],
  situation: Situation,
  task: Task,
): Promise<Found> {
  const findings = createFindings(situation);
  let hasReadAny = false;

  for (const [content, part] of shareOut(task, contents, ({ size }) => size)) {
    const file = fileNameOf(content);
    const ask: Job['ask'] = (question) => situation.ask({ ...question, file });
    findings.enter(file);
    try {
      const read = await readerOf(content);
      await read(content, { ...situation, fileName: file, findings, ask }, part);
      hasReadAny = true;
    } catch (error) {
      if (!(error instanceof FileRefusal) || contents.length === 1) throw error;
      if (error.fault !== 'fileUnknown' && error.fault !== 'fileEmpty') {
        throw new FileRefusal(error.fault, { ...error.place, file });
      }
      findings.skip(1, 'unknownFile');
    }
  }
  if (!hasReadAny) throw new FileRefusal('fileUnknown');
  return findings.finish(task.part(1, 1));
}

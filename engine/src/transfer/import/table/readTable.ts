import { wholeText, type Content } from '../../files/content';
import { FileRefusal } from '../../files/limits';
import { shareOut, type Task } from '../../task';
import type { Job } from '../job';
import { settleDateOrder } from './clarify';
import { joinDateParts } from './dateParts';
import { HOME_MADE, TABLE_FORMATS } from './formats';
import { isOwnHeader, readOwnTable } from './ownTable';
import { readSection } from './readSection';
import { resolveRivalColumns } from './rivalColumns';
import { delimiterOf, parseRows } from './rows';
import { findSections } from './sections';
import { removeShiftedRows } from './shiftedRows';
import { settleColumns } from './unnamedColumns';

const HEAD_LENGTH = 8192;

export async function readTable(content: Content, job: Job, task: Task) {
  const text = await wholeText(content, task.part(0, 0.05));
  const head = text.slice(0, HEAD_LENGTH);
  const delimiter = delimiterOf(head);
  const rows = await parseRows(text, delimiter, task.part(0.05, 0.2));
  if (rows.length === 0) throw new FileRefusal('fileEmpty');
  if (isOwnHeader(head)) return readOwnTable(rows, job, task.part(0.2, 1));

  const top = `${job.fileName}\n${head}`;
  const format =
    TABLE_FORMATS.find(({ marks }) => marks.every((mark) => mark.test(top))) ?? HOME_MADE;
  const titled = await findSections(rows, format, task.part(0.2, 0.25));
  const settling = task.part(0.25, 0.25);
  for (const section of titled) await joinDateParts(section, settling);
  const sections = await settleColumns(titled, { rows, delimiter }, format, job, settling);
  if (format.app) job.findings.apps.add(format.app);
  else {
    for (const section of sections) await resolveRivalColumns(section, job);
    for (const { field, title } of sections.flatMap(({ columns }) => columns)) {
      if (!field && title) job.findings.unreadColumns.add(title);
    }
  }

  const order = await settleDateOrder(sections, job, settling);
  for (const [section, part] of shareOut(
    task.part(0.25, 1),
    sections,
    (each) => each.rows.length,
  )) {
    const aligned = removeShiftedRows(section, delimiter, job);
    await readSection(aligned, { format, order }, job, part);
  }
}

import type { Job } from '../job';
import type { Column } from './columns';
import { layoutsOf } from './layouts';
import { formatExamples, getSampleValues, type Section } from './sections';

/** A missing or repeated title is followed by the column's number. */
function formatLabel(column: Column, candidates: readonly Column[]): string {
  const { title, index } = column;
  if (!title) return String(index + 1);
  const isUnique = candidates.every((other) => other === column || other.title !== title);
  return isUnique ? title : `${title} (${index + 1})`;
}

/** Asks which of several `candidates` holds the user's values. A single one needs no question. */
export async function chooseValueColumn(candidates: readonly Column[], section: Section, job: Job) {
  if (candidates.length < 2) return candidates[0];
  const labels = candidates.map((column) => formatLabel(column, candidates));
  const answer = await job.ask({
    topic: 'valueColumn',
    line: section.line,
    example: labels.join(' · '),
    options: labels,
    examples: candidates.map((column) => formatExamples(section, column)),
  });
  return candidates[labels.indexOf(answer)];
}

/** Where a layout would read only one of several weight or step columns, the user chooses it. */
export async function resolveRivalColumns(section: Section, job: Job) {
  for (const field of ['weight', 'steps'] as const) {
    const [first, second] = layoutsOf(section.columns).flatMap((layout) => layout[field] ?? []);
    if (!first || second) continue;

    const candidates = section.columns.filter(
      (column) =>
        column.field === field &&
        column.unit === first.unit &&
        getSampleValues(section, column).length > 0,
    );
    const chosen = await chooseValueColumn(candidates, section, job);
    for (const column of candidates) if (column !== chosen) column.field = undefined;
  }
}

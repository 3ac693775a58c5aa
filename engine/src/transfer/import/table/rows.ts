import Papa from 'papaparse';
import { FILE_LIMITS, FileRefusal } from '../../files/limits';
import type { Task } from '../../task';
import { countLineEnds, normalizeLineEnds } from '../spelling/words';
import { columnOf } from './columns';

export interface Row {
  line: number;
  cells: string[];
}

export interface Table {
  rows: Row[];
  delimiter: string;
}

export const cellAt = ({ cells }: Row, index: number): string =>
  cells[index]?.normalize('NFKC').trim() ?? '';

export const getCells = (row: Row): string[] => row.cells.map((_, index) => cellAt(row, index));

/** The comma comes last, because dates and numbers hold commas too. */
const DELIMITERS = ['\t', ';', '|', ','];
const LINES_TO_JUDGE_BY = 40;

/** Titles and decimal commas mislead a count of delimiters, so known column names decide. */
export function delimiterOf(head: string): string {
  const lines = head.split(/[\r\n]+/, LINES_TO_JUDGE_BY).filter(Boolean);
  const score = (delimiter: string) => {
    const rows = lines.map((line) => line.split(delimiter)).filter((cells) => cells.length > 1);
    const names = rows.map((cells) => cells.filter((cell) => columnOf(cell, 0).field).length);
    const mostNames = Math.max(0, ...names);
    return mostNames > 1 ? mostNames : Number(2 * rows.length >= lines.length);
  };
  const scores = DELIMITERS.map(score);
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export async function parseRows(rawText: string, delimiter: string, task: Task): Promise<Row[]> {
  const spaceBeforeQuoted = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*){0,9999}")`, 'gm');
  const text = normalizeLineEnds(rawText).replace(spaceBeforeQuoted, '$1$2');

  const rows: Row[] = [];
  let line = 1;
  let done = 0;
  while (done < text.length) {
    await task.pace(done / text.length);
    const start = done;
    const piece = text.slice(start, start + FILE_LIMITS.lineLength);
    const isLastPiece = start + piece.length === text.length;
    Papa.parse<string[]>(piece, {
      delimiter,
      newline: '\n',
      step({ data: cells, errors, meta: { cursor } }) {
        const mayGoOn = cursor >= piece.length && !isLastPiece;
        if (errors.length > 0 && (!mayGoOn || done === start)) {
          throw new FileRefusal('brokenQuote', { line });
        }
        if (mayGoOn) return;
        if (cells.some((cell) => cell.trim() !== '')) rows.push({ line, cells });
        line += countLineEnds(text, done, start + cursor);
        done = start + cursor;
      },
    });
    if (line > FILE_LIMITS.tableRows + 1) throw new FileRefusal('fileTooLarge');
    if (isLastPiece) break;
    if (done === start) throw new FileRefusal('lineTooLong', { line });
  }
  return rows;
}

import { isMassUnit, UNIT_WORDS, type Unit } from '../spelling/amounts';
import { dayPartMs } from '../spelling/times';
import { dictionary, wordsOf } from '../spelling/words';
import { VOCABULARY, type ColumnNames, type Field } from './vocabulary';

export interface Column {
  index: number;
  title: string;
  field?: Field;
  /** Among the columns of one field, the lowest is read. */
  rank: number;
  unit?: Unit;
  /** From a title such as "Systolic, morning". */
  clockMs?: number;
}

const MAX_TITLE_LENGTH = 100;

export const createLexicon = (names: ColumnNames) =>
  new Map([...dictionary(names)].map(([key, field], rank) => [key, { field, rank }]));

export const COMMON_LEXICON = createLexicon(VOCABULARY);

export function columnOf(title: string, index: number, lexicon = COMMON_LEXICON): Column {
  const text = title.slice(0, MAX_TITLE_LENGTH).replace(/^com\.[\w.]+\./i, '');
  const words = wordsOf(text);
  const unitWord = words.findLast((word) => UNIT_WORDS.has(word));
  const unit = UNIT_WORDS.get(unitWord ?? '');
  const column = { index, title, unit };

  const isName = (word: string) => word !== unitWord && word !== 'in' && !dayPartMs(word);
  const name = words.filter(isName);
  const outsideBrackets = wordsOf(text.replace(/\(.*\)|\[.*\]/, '')).filter(isName);
  const clockMs = words.map(dayPartMs).find(Boolean);

  const exact = lexicon.get(words.join('')) ?? lexicon.get(name.join(''));
  if (exact) return { ...column, ...exact, clockMs };
  const isBareUnit = name.length === 0 && isMassUnit(unit) && unit !== 'g';
  const field = isBareUnit ? 'weight' : lexicon.get(outsideBrackets.join(''))?.field;
  return { ...column, field, rank: Infinity, clockMs };
}

/** "Weight (Ana)" beside "Weight (Ben)" names neither as the weight. */
export const withoutRivals = (columns: readonly Column[]): Column[] =>
  columns.map((column) => {
    const { field, rank, unit, clockMs, title } = column;
    const rivals = (other: Column) =>
      other.field === field &&
      other.rank === rank &&
      other.unit === unit &&
      other.clockMs === clockMs &&
      other.title !== title;
    return field && rank === Infinity && columns.some(rivals)
      ? { ...column, field: undefined }
      : column;
  });

export const hasAny = (columns: readonly Column[], fields: readonly Field[]) =>
  columns.some(({ field }) => field && fields.includes(field));

/** The columns that make up one entry of a row. */
export type Layout = Partial<Record<Field, Column>>;

const SHARED_FIELDS: readonly Field[] = ['date', 'time', 'zone', 'weightUnit', 'note'];

/** A diary can have several readings side by side, such as the morning's and the evening's. */
export function layoutsOf(columns: readonly Column[]): Layout[] {
  const isReading = ({ field }: Column) => field === 'systolic' || field === 'pressure';
  const isTimedWeight = ({ field, clockMs }: Column) => field === 'weight' && clockMs;
  const count = Math.max(1, columns.filter(isReading).length, columns.filter(isTimedWeight).length);

  return Array.from({ length: count }, (_, nth) => {
    const layout: Layout = {};
    for (const field of new Set(columns.flatMap((column) => column.field ?? []))) {
      const all = columns.filter((column) => column.field === field);
      if (count > 1 && all.length > 1 && field !== 'date') layout[field] = all[nth];
      else if (nth === 0 || SHARED_FIELDS.includes(field)) {
        layout[field] = all.reduce((best, next) => (next.rank < best.rank ? next : best));
      }
    }
    return layout;
  });
}

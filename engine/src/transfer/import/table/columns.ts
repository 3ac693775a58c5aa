import { isMassUnit, UNIT_WORDS, type Unit } from '../spelling/amounts';
import { dayPartMs } from '../spelling/times';
import { dictionary, wordsOf } from '../spelling/words';
import { PRESSURE_FIELDS, VOCABULARY, type ColumnNames, type Field } from './vocabulary';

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

/** In a title, these make something else of a measure's name: a goal, a mean, or what was drunk. */
const NOT_MEASURED = new Set(
  wordsOf(`goal target ziel soll average avg mean durchschnitt schnitt mittel mittelwert trend change
    difference diff differenz veränderung loss lost l ml liter litres liters oz cups glasses gläser`),
);

/** Of a title that is not understood as a whole, such as "Steps with the dog". */
export function mentionedFields(title: string): Field[] {
  const words = wordsOf(title.slice(0, MAX_TITLE_LENGTH));
  if (words.some((word) => NOT_MEASURED.has(word) || /^(min|max)/.test(word))) return [];
  return words.flatMap((word) => COMMON_LEXICON.get(word)?.field ?? []);
}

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
  if (words.some((word) => NOT_MEASURED.has(word))) return { ...column, rank: Infinity };
  const numbered = lexicon.get(name.join('').replace(/^[1-3]|[1-3]$/, ''));
  if (numbered && PRESSURE_FIELDS.includes(numbered.field))
    return { ...column, ...numbered, clockMs };
  const isBareUnit = name.length === 0 && isMassUnit(unit) && unit !== 'g';
  const field = isBareUnit ? 'weight' : lexicon.get(outsideBrackets.join(''))?.field;
  return { ...column, field, rank: Infinity, clockMs };
}

/** "Weight (Ana)" beside "Weight (Ben)" names neither as the weight. */
const withoutRivals = (columns: readonly Column[]): Column[] =>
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

/** In grams, or beside carbohydrates, fat and water are what was eaten and drunk. */
function withoutFood(columns: readonly Column[]): Column[] {
  const listsFood = columns.some(({ title }) => /carb|kohlenhydrat/i.test(title));
  const isFood = ({ title, unit }: Column) =>
    /^(fat|fett|water|wasser)\b/i.test(title) && (unit ? unit === 'g' : listsFood);
  return columns.map((column) => (isFood(column) ? { ...column, field: undefined } : column));
}

/** Beside repetitions, a plain "Weight" is what was lifted. */
function withoutLifts(columns: readonly Column[]): Column[] {
  const listsSets = columns.some(({ title }) => /^(reps|repetitions|wiederholungen)$/i.test(title));
  const isLift = ({ title }: Column) => listsSets && /^(weight|gewicht)/i.test(title);
  return columns.map((column) => (isLift(column) ? { ...column, field: undefined } : column));
}

const withPoundsAfterStones = (columns: readonly Column[]): Column[] =>
  columns.map((column, index) => {
    const before = columns[index - 1];
    const followsStones = before?.field === 'weight' && before.unit === 'st';
    return followsStones && column.field === 'weight' && column.unit === 'lb'
      ? { ...column, field: 'pounds' }
      : column;
  });

/** Corrects what each title says by itself, in view of the others. */
export const readTogether = (columns: readonly Column[]) =>
  withPoundsAfterStones(withoutLifts(withoutFood(withoutRivals(columns))));

export const hasAny = (columns: readonly Column[], fields: readonly Field[]) =>
  columns.some(({ field }) => field && fields.includes(field));

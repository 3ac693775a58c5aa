import { useFormat } from '../../i18n/useFormat';

/** For a text with a number in it: `count` picks the plural, and `number` is shown. */
export function useCounted() {
  const format = useFormat();
  return (count: number) => ({ count, number: format.number(count) });
}

import { isMass, measureIn, roundToTenths, type BodyMeasure, type Limits } from '@abt/core';
import type { MeasuredValue } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';

export function useBodyFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useProfile();

  const shown = (measure: BodyMeasure, value: number) =>
    roundToTenths(measureIn(units, measure, value));
  const unit = (measure: BodyMeasure) =>
    isMass(measure) ? format.unitLabels.mass : format.unitLabels.percent;
  const number = (measure: BodyMeasure, value: number) => format.number(shown(measure, value), 1);
  const amount = (measure: BodyMeasure, value: number) => ({
    value: number(measure, value),
    unit: unit(measure),
  });
  const text = (measure: BodyMeasure, value: number) => format.text(amount(measure, value));

  function span(measure: BodyMeasure, { min, max }: Limits) {
    if (shown(measure, min) === shown(measure, max)) return text(measure, max);
    return `${number(measure, min)}–${text(measure, max)}`;
  }

  /** The difference of the two numbers as they are shown, so that it adds up. */
  function change(measure: BodyMeasure, { first, last }: Record<'first' | 'last', MeasuredValue>) {
    if (first.date === last.date) return t('body.change.onlyDay', { day: format.day(last.date) });
    const difference = shown(measure, last.value) - shown(measure, first.value);
    const since = format.date(first.date, 'dayMonthYear');
    if (difference === 0) return t('body.change.none', { since });
    return t(difference < 0 ? 'body.change.down' : 'body.change.up', {
      since,
      amount: format.text({
        value: format.number(Math.abs(difference), 1),
        unit: isMass(measure) ? unit(measure) : t('body.points'),
      }),
    });
  }

  return { unit, number, amount, text, span, change, weight: (kg: number) => text('weightKg', kg) };
}

import {
  isInLimits,
  massIn,
  massToKg,
  NOTE_MAX_LENGTH,
  parseDecimal,
  parseWholeNumber,
  type Limits,
  type Units,
} from '@abt/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../i18n/useFormat';

/** Schemas from typed text to values. Their messages name the allowed range in the user's units. */
export function useFieldSchemas() {
  const { t } = useTranslation();
  const format = useFormat();

  function number(parse: (text: string) => number | null, limits: Limits, error: string) {
    const parsed = z.string().transform(parse);
    const allowed = z.number({ error }).refine((value) => isInLimits(value, limits), { error });
    return { required: parsed.pipe(allowed), optional: parsed.pipe(allowed.nullable()) };
  }

  const range = ({ min, max }: Limits, unit: string | undefined) => ({
    min: format.upToTenths(min),
    max: format.text({ value: format.upToTenths(max), unit }),
  });

  return {
    whole: (limits: Limits, unit?: string) =>
      number(parseWholeNumber, limits, t('common.form.wholeRange', range(limits, unit))),
    decimal: (limits: Limits, unit?: string) =>
      number(parseDecimal, limits, t('common.form.range', range(limits, unit))),

    /** Typed in the user's units, and read as kilograms. */
    mass(limitsKg: Limits, units: Units) {
      const shown = {
        min: Math.ceil(massIn(units, limitsKg.min) * 10) / 10,
        max: Math.floor(massIn(units, limitsKg.max) * 10) / 10,
      };
      const parseKg = (text: string) => {
        const typed = parseDecimal(text);
        return typed === null ? null : massToKg(units, typed);
      };
      return number(
        parseKg,
        limitsKg,
        t('common.form.range', range(shown, t(`common.unit.mass.${units}`))),
      );
    },

    time: z.string().min(1, { error: t('common.form.time') }),
    note: z
      .string()
      .trim()
      .max(NOTE_MAX_LENGTH, { error: t('common.form.tooLong', { max: NOTE_MAX_LENGTH }) })
      .transform((text) => text || null),
  };
}

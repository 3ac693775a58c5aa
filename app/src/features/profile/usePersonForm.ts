import {
  ageOn,
  BODY_LIMITS,
  calendarDateSchema,
  isInLimits,
  parseDecimal,
  PROFILE_LIMITS,
  SEXES,
  toCentimetres,
  toFeetAndInches,
  UNITS,
  type Profile,
  type Units,
} from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';

const HALF_AN_INCH_CM = 1.27;

function usePersonSchema() {
  const { t } = useTranslation();
  const today = useToday();
  const fields = useFieldSchemas();

  const birthDate = z
    .object({ day: z.string().trim(), month: z.string().trim(), year: z.string().trim() })
    .transform(
      ({ day, month, year }) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    )
    .refine((date) => calendarDateSchema.safeParse(date).success, {
      error: t('profile.notADate'),
      abort: true,
    })
    .refine((date) => isInLimits(Math.floor(ageOn(date, today)), PROFILE_LIMITS.age), {
      error: t('profile.ageRange', PROFILE_LIMITS.age),
    });

  function heightRange(units: Units) {
    const { min, max } = PROFILE_LIMITS.heightCm;
    if (units === 'metric') return { min, max: `${max} ${t('common.unit.cm')}` };
    const text = (cm: number) => {
      const { feet, inches } = toFeetAndInches(cm);
      return `${feet} ${t('common.unit.ft')} ${inches} ${t('common.unit.in')}`;
    };
    return { min: text(min + HALF_AN_INCH_CM), max: text(max - HALF_AN_INCH_CM) };
  }

  const heightCm = (units: Units) =>
    z
      .object({ cm: z.string(), feet: z.string(), inches: z.string() })
      .transform(({ cm, feet, inches }) =>
        units === 'metric'
          ? (parseDecimal(cm) ?? 0)
          : toCentimetres({ feet: parseDecimal(feet) ?? 0, inches: parseDecimal(inches) ?? 0 }),
      )
      .refine((cm) => isInLimits(cm, PROFILE_LIMITS.heightCm), {
        error: t('profile.heightRange', heightRange(units)),
      });

  return (units: Units) =>
    z.object({
      units: z.enum(UNITS),
      sex: z
        .string()
        .nullable()
        .pipe(z.enum(SEXES, { error: t('profile.chooseSex') })),
      birthDate,
      heightCm: heightCm(units),
      weightKg: fields.mass(BODY_LIMITS.weightKg, units).optional,
    });
}

type PersonSchema = ReturnType<ReturnType<typeof usePersonSchema>>;

/** For onboarding, and with `profile` for changing it. */
export function usePersonForm(units: Units, profile?: Profile) {
  const format = useFormat();
  const schemaIn = usePersonSchema();
  const [year = '', month = '', day = ''] = profile?.birthDate.split('-') ?? [];
  const imperial = profile && toFeetAndInches(profile.heightCm);

  return useForm<z.input<PersonSchema>, unknown, z.output<PersonSchema>>({
    resolver: (values, ...rest) => createZodResolver(schemaIn(values.units))(values, ...rest),
    defaultValues: {
      units,
      sex: profile?.sex ?? null,
      birthDate: { day, month, year },
      heightCm: {
        cm: profile ? format.upToTenths(profile.heightCm) : '',
        feet: String(imperial?.feet ?? ''),
        inches: String(imperial?.inches ?? ''),
      },
      weightKg: '',
    },
  });
}

export type PersonForm = ReturnType<typeof usePersonForm>;

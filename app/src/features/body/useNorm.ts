import {
  massIn,
  normVerdict,
  personAt,
  type CompositionMeasure,
  type ReferenceGroup,
} from '@abt/core';
import type { MeasuredValue } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';

/** Returns a function that judges a value by the age and weight on its own day. */
export function useNormVerdict() {
  const profile = useProfile();
  return (measure: CompositionMeasure, measured: MeasuredValue) => {
    const person = { ...personAt(measured, profile), weightKg: measured.weightKg };
    return normVerdict(measure, measured.value, person, profile.units);
  };
}

/** Returns a function that names a reference group: "women aged 40–59". */
export function useGroupName() {
  const { t } = useTranslation();
  const format = useFormat();
  const { sex, units } = useProfile();
  const people = t(`body.group.adults.${sex}`);
  const weight = (kg: number) => format.number(massIn(units, kg));

  return (group: ReferenceGroup): string => {
    switch (group.by) {
      case 'sex':
        return people;
      case 'adultAges':
        return t(`body.group.ages.${group.ages}`, { people });
      case 'teenAge':
        return t(`body.group.teens.${sex}`, { age: group.age });
      case 'weight':
        return t(`body.group.weight.${group.side}`, {
          people,
          unit: t(`common.unit.mass.${units}`),
          min: weight(group.weightKg.min),
          max: weight(group.weightKg.max),
        });
    }
  };
}

import { bmi, bmiCategory, bmiCutoffs, personAt, type BodyMeasurement } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';

/** Returns a function that gives a weight's BMI, judged by the age on its day. */
export function useBmi() {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  return (weight: BodyMeasurement) => {
    const person = personAt(weight, profile);
    const value = bmi({ weightKg: weight.weightKg, heightCm: profile.heightCm });
    return {
      person,
      value,
      text: t('body.bmi.value', { value: format.number(value, 1) }),
      category: bmiCategory(value, person),
      cutoffs: bmiCutoffs(person),
    };
  };
}

export type Bmi = ReturnType<ReturnType<typeof useBmi>>;

import { SEXES } from '@abt/core';
import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { Field } from '../../ui/form/Field';
import { Input } from '../../ui/form/Input';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { PersonForm } from './usePersonForm';

type Props = Pick<PersonForm, 'control'>;

const DAY = { part: 'day', digits: 2 } as const;
const MONTH = { part: 'month', digits: 2 } as const;
const YEAR = { part: 'year', digits: 4 } as const;

/** Typed, because nobody wants to page a calendar back forty years. */
function BirthDateField({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const parts = useFormat().isMonthFirst() ? [MONTH, DAY, YEAR] : [DAY, MONTH, YEAR];
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <Field label={t('profile.birthDate')} error={fieldState.error?.message}>
      <Row gap="gap" align="flex-start">
        {parts.map(({ part, digits }, index) => (
          <Stack key={part} style={{ flex: 2 + digits }}>
            <Input
              ref={(input) => {
                inputs.current[index] = input;
                if (index === 0) field.ref(input);
              }}
              label={`${t('profile.birthDate')}, ${t(`profile.${part}`)}`}
              value={field.value[part]}
              inputMode="numeric"
              maxLength={digits}
              invalid={fieldState.invalid}
              onChangeText={(text) => {
                field.onChange({ ...field.value, [part]: text });
                if (text.length === digits) inputs.current[index + 1]?.focus();
              }}
            />
            <Text aria-hidden variant="note" color="muted">
              {t(`profile.${part}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Field>
  );
}

const HEIGHT_PARTS = {
  metric: [{ part: 'cm', unit: 'cm' }],
  imperial: [
    { part: 'feet', unit: 'ft' },
    { part: 'inches', unit: 'in' },
  ],
} as const;

function HeightField({ control }: Props) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'heightCm' });
  const units = useWatch({ control, name: 'units' });
  return (
    <Field label={t('profile.height')} error={fieldState.error?.message}>
      <Row gap="gap">
        {HEIGHT_PARTS[units].map(({ part, unit }, index) => (
          <Stack key={part} fill>
            <Input
              ref={index === 0 ? ref : undefined}
              label={t('profile.height')}
              unit={t(`common.unit.${unit}`)}
              value={value[part]}
              inputMode="decimal"
              invalid={fieldState.invalid}
              onChangeText={(text) => onChange({ ...value, [part]: text })}
            />
          </Stack>
        ))}
      </Row>
    </Field>
  );
}

export function PersonFields({ control }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        control={control}
        name="sex"
        label={t('profile.sex')}
        hint={t('profile.sexHint')}
        options={SEXES.map((value) => ({ value, label: t(`profile.sexes.${value}`) }))}
      />
      <BirthDateField control={control} />
      <HeightField control={control} />
    </>
  );
}

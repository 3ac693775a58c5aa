import {
  isAboveTypingLimits,
  isCompleteNumber,
  parseWholeNumber,
  PRESSURE_NUMBERS,
} from '@abt/core';
import Phone from 'lucide-react-native/icons/phone';
import { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { Columns } from '../../ui/Stack';
import { useToast } from '../../ui/overlay/Toast';
import { useEmergencyCall } from './useEmergencyCall';
import type { PressureForm } from './usePressureForm';

/** Such a reading is not saved and so raises no warning, but it may be true. */
function BeyondLimitsNotice({ form: { control } }: { form: PressureForm }) {
  const { t } = useTranslation();
  const { number, label, dial } = useEmergencyCall(useToast());
  const { isSubmitted } = useFormState({ control });
  const typed = useWatch({ control });
  const tooHigh = PRESSURE_NUMBERS.find((name) =>
    isAboveTypingLimits(name, parseWholeNumber(typed[name] ?? '')),
  );
  if (!isSubmitted || !tooHigh) return null;
  const symptoms = t(`heart.warning.symptoms.${tooHigh === 'pulse' ? 'pulse' : 'pressure'}`);
  return (
    <Notice kind="error" message={t('heart.beyondLimits', { number, symptoms })}>
      <Button small variant="destructive" glyph={Phone} label={label} onPress={dial} />
    </Notice>
  );
}

/** In a new reading, the focus moves on as soon as a number can take no further digit. */
export function PressureFields({ form, isNew }: { form: PressureForm; isNew: boolean }) {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <>
      <Columns>
        {PRESSURE_NUMBERS.map((name, index) => (
          <TextField
            key={name}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            control={form.control}
            name={name}
            label={t(`heart.${name}`)}
            hint={t(name === 'pulse' ? 'common.unit.bpm' : 'common.unit.mmHg')}
            inputMode="numeric"
            autoFocus={isNew && index === 0}
            // Selecting comes a moment after the focus, and would catch a quick first digit.
            selectTextOnFocus={!isNew}
            onChangeText={(text) => {
              if (isNew && isCompleteNumber(name, parseWholeNumber(text))) {
                // `form.setFocus` defers to a timer, so the next keystroke could reach this field.
                inputs.current[index + 1]?.focus();
              }
            }}
          />
        ))}
      </Columns>
      <BeyondLimitsNotice form={form} />
    </>
  );
}

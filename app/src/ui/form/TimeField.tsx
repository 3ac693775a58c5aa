import type { TimeOfDay } from '@abt/core';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../Button';
import { Row, Stack } from '../Stack';
import type { Controlled } from './control';
import { Field } from './Field';
import { Input } from './Input';
import { halfOf, onTwelveHourDial, parseTime, type DayHalf } from './timeText';

/** Typed on the number pad, which is quicker than a wheel. Its value is empty while it is no time. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  autoFocus,
}: Controlled<Values, TimeOfDay> & { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const { uses24HourClock } = useFormat();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [typing, setTyping] = useState<{ text: string; half: DayHalf } | null>(null);
  const { text, half } = typing ?? {
    text: uses24HourClock ? value : onTwelveHourDial(value),
    half: halfOf(value),
  };

  const type = (typed: { text: string; half: DayHalf }) => {
    setTyping(typed);
    onChange(parseTime(typed.text, uses24HourClock ? null : typed.half) ?? '');
  };

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <Stack fill>
          <Input
            ref={ref}
            label={label}
            value={text}
            inputMode="numeric"
            maxLength={5}
            autoFocus={autoFocus}
            invalid={fieldState.invalid}
            onChangeText={(typed) => type({ text: typed, half })}
            onBlur={() => {
              if (value !== '') setTyping(null);
            }}
          />
        </Stack>
        {!uses24HourClock && (
          <Button
            small
            variant="plain"
            label={t(`common.${half}`)}
            onPress={() => type({ text, half: half === 'am' ? 'pm' : 'am' })}
          />
        )}
      </Row>
    </Field>
  );
}

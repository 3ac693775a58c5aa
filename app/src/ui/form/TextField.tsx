import { useImperativeHandle, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { Controlled } from './control';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

/** Numbers stay text until the form's schema reads them, so nothing typed is ever reformatted. */
export function TextField<Values extends FieldValues>({
  ref,
  control,
  name,
  label,
  hint,
  onChangeText,
  ...input
}: Controlled<Values, string> & InputProps) {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(registerInput, () => inputRef.current, []);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={inputRef}
        label={label}
        value={value}
        invalid={fieldState.invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...input}
      />
    </Field>
  );
}

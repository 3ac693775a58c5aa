import { useController, type FieldValues } from 'react-hook-form';
import { Segmented, type Option } from '../Segmented';
import type { Controlled } from './control';
import { Field } from './Field';

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: Controlled<Values, string | null> & { options: readonly Option<string>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Segmented<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { FieldTexts } from './Field';

/** Ties a field to the value of a form that has the right type. */
export interface Controlled<Values extends FieldValues, Value> extends FieldTexts {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
}

import { useEffect, useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useFailureText } from '../../data/useFailureText';

/** `wasChanged` lets an edit leave alone what was not touched, and so keep its unrounded value. */
export type Submit<Values extends FieldValues, Parsed> = (
  parsed: Parsed,
  wasChanged: (...names: FieldPath<Values>[]) => boolean,
) => Promise<unknown>;

/** Validates and saves, once however often it is tapped. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  onSubmit: Submit<Values, Parsed>,
) {
  const failureText = useFailureText();
  const [failure, setFailure] = useState<string | null>(null);
  const isTaken = useRef(false);
  const wasTried = useRef(false);

  // An error about two fields must also go when the other one is corrected.
  useEffect(
    () =>
      form.watch(() => {
        if (wasTried.current) void form.trigger();
      }).unsubscribe,
    [form],
  );

  const wasChanged = (...names: FieldPath<Values>[]) =>
    names.some(
      (name) =>
        JSON.stringify(form.getValues(name)) !==
        JSON.stringify(get(form.formState.defaultValues, name)),
    );

  async function save(parsed: Parsed) {
    if (isTaken.current) return;
    isTaken.current = true;
    try {
      await onSubmit(parsed, wasChanged);
    } catch (error) {
      isTaken.current = false;
      setFailure(failureText(error));
    }
  }

  function submit() {
    wasTried.current = true;
    setFailure(null);
    void form.handleSubmit(save)();
  }
  return { submit, failure };
}

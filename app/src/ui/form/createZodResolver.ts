import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Validates a form with `schema`, and reports each field's first issue. Metro resolves
 * `@hookform/resolvers/zod` to CommonJS, which would bundle React Hook Form a second time.
 */
export function createZodResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema.safeParseAsync(values);
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

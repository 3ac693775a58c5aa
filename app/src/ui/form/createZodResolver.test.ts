import { expect, test } from 'vitest';
import { z } from 'zod';
import { createZodResolver } from './createZodResolver';

const schema = z.object({
  when: z.object({
    hour: z.string().min(1, 'missing').regex(/^\d+$/, 'not a number').transform(Number),
  }),
});
const validateHour = (hour) =>
  createZodResolver(schema)({ when: { hour } }, undefined, { fields: {} });

test('valid input resolves to the schema’s output', async () => {
  expect(await validateHour('7')).toEqual({ values: { when: { hour: 7 } }, errors: {} });
});

test('a nested field with several issues reports the first', async () => {
  const { errors } = await validateHour('');

  expect(errors).toEqual({ when: { hour: { type: 'too_small', message: 'missing' } } });
});

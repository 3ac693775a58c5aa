import { z } from 'zod';
import { idSchema } from '../records/id';

export const DEVICE_TYPES = ['tracker', 'scale', 'bpMonitor'] as const;
export const DEVICE_NAME_MAX_LENGTH = 100;

/** What every phone knows of a device, so that a record can name it. Pairing is per phone. */
export const deviceSchema = z.object({
  id: idSchema,
  type: z.enum(DEVICE_TYPES),
  name: z.string().max(DEVICE_NAME_MAX_LENGTH),
});
export type Device = z.infer<typeof deviceSchema>;

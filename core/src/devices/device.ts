import { z } from 'zod';
import { idSchema } from '../records/id';

export const DEVICE_TYPES = ['tracker', 'scale', 'bpMonitor'] as const;

/** What every phone knows of a device, so that a record can name it. Pairing is per phone. */
export const deviceSchema = z.object({
  id: idSchema,
  type: z.enum(DEVICE_TYPES),
  name: z.string().max(100),
});
export type Device = z.infer<typeof deviceSchema>;

import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** A phone talks only to an HTTPS server. With any other setting the app stays local. */
export const secureServerUrl = (setting: unknown): string | null =>
  httpsUrlSchema.safeParse(setting).data ?? null;

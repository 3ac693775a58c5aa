import { fileURLToPath } from 'node:url';

/** The build copies the folder next to its bundles. */
export const assetPath = (name: string): string =>
  fileURLToPath(new URL(`assets/${name}`, import.meta.url));

import type { Shell } from '@abt/app/src/shell';

export const printDocument: Shell['sharePdf'] = () => Promise.reject(new Error('No printer'));

import type { Shell } from '../../shell';

export const sharePdf: Shell['sharePdf'] = () => Promise.reject(new Error('No printer'));

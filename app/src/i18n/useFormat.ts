import { requiredContext } from '../ui/requiredContext';
import type { Format } from './format';

export const [FormatContext, useFormat] = requiredContext<Format>('Format');

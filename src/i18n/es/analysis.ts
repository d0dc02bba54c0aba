import type { analysis as english } from '../en/analysis';
import type { Translation } from '../translation';

export const analysis: Translation<typeof english> = {};

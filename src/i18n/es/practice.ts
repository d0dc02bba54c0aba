import type { practice as english } from '../en/practice';
import type { Translation } from '../translation';

export const practice: Translation<typeof english> = {};

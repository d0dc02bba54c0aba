import type { targets as english } from '../en/targets';
import type { Translation } from '../translation';

export const targets: Translation<typeof english> = {};

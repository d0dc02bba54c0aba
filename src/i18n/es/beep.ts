import type { beep as english } from '../en/beep';
import type { Translation } from '../translation';

export const beep: Translation<typeof english> = {};

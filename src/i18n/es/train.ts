import type { train as english } from '../en/train';
import type { Translation } from '../translation';

export const train: Translation<typeof english> = {};

import { createContext } from 'react';

import type { Formatter } from '../i18n/formatter';
import { useRequiredContext } from './useRequiredContext';

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns the formatter for the user's language, locale and units. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}

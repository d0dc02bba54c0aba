import { createContext, use } from 'react';

import { PALETTES, type Colors, type ColorScheme } from './colors';

/** Follows the system at the root. Live screens override it with `dark`. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return PALETTES[use(ColorSchemeContext)];
}

import { Dimensions } from 'react-native';

import { getMaxFontScale, typography } from '../../src/theme/typography';

/**
 * Imitates the system text size in a browser, which has none. Text grows as `AppText` lets it on a
 * phone, and `useWindowDimensions` reports the scale from the next resize. Returns the setter.
 */
export function createFontScaleSimulator(): (fontScale: number) => void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  let currentScale = 1;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentScale;
  });
  return (fontScale) => {
    currentScale = fontScale;
    const rules = Object.values(typography).map(({ fontSize = 0, lineHeight = 0 }) => {
      const scale = Math.min(fontScale, getMaxFontScale({ fontSize }));
      return `[style*="Figtree"][style*="font-size: ${fontSize}px"]:not([role="tab"] *, svg *) {
        font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
    });
    styleElement.textContent = fontScale === 1 ? '' : rules.join('\n');
  };
}

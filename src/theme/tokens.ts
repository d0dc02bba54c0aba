export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tile: 12, card: 16, featured: 24, pill: 999 } as const;

export const PAGE_GUTTER = spacing.xl;
export const MIN_TOUCH_SIZE = 44;
export const LIVE_CONTROL_HEIGHT = 76;
export const CARD_SHADOW = '0 2px 6px rgba(42, 38, 36, 0.08)';

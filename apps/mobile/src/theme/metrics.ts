export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const GUTTER = SPACE.xl;
export const CORNER = { small: 14, panel: 20, card: 24, hero: 32, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;
/** Tablets and desktop browsers get a phone-shaped column. */
export const COLUMN_WIDTH = 560;
export const TAB_BAR_HEIGHT = 68;

export const SHADOW = {
  card: '0 6px 14px rgba(43, 43, 48, 0.06)',
  raised: '0 12px 24px rgba(43, 43, 48, 0.12)',
  glow: '0 8px 16px rgba(255, 139, 174, 0.28)',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { tile: 14, field: 16, card: 20, hero: 28, round: 999 } as const;

export const GUTTER = space.lg;
export const TOUCH_TARGET = 44;
export const DOCK_HEIGHT = 64;
/** On a tablet, content keeps a readable column. */
export const COLUMN_WIDTH = 680;

export const shadow = {
  card: "0 1px 2px rgba(15, 23, 42, 0.05)",
  floating: "0 8px 32px rgba(15, 23, 42, 0.18)",
  hero: "0 12px 28px rgba(3, 105, 161, 0.22)",
  button: "0 6px 16px rgba(3, 105, 161, 0.3)",
} as const;

export const SCRIM = "rgba(2, 6, 23, 0.6)";

export const SPACING = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 24 } as const;

export const RADIUS = {
  control: 14,
  key: 18,
  card: 22,
  header: 32,
  pill: 999,
} as const;

export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 54;

/** The style of any control while it is held. */
export const PRESSED_STYLE = { opacity: 0.8, transform: [{ scale: 0.98 }] };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tag: 4, control: 10, card: 14, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Without the safe area below it. */
export const TAB_BAR_HEIGHT = 60;

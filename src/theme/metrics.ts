export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const MIN_TARGET_SIZE = 48;

/** Keeps lines readable in landscape and on tablets. */
export const MAX_CONTENT_WIDTH = 560;

export const MOTION_DURATION_MS = 220;

export const PRESSED_OPACITY = 0.65;

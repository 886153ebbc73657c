export const SPACE = { none: 0, tiny: 4, small: 8, medium: 12, large: 16, huge: 24 } as const;

export const RADIUS = { child: 20, parent: 6 } as const;

/** The least that a thumb, or a small child's finger, needs. */
export const TARGET = { child: 64, parent: 48 } as const;

export const MAIN_ACTION_HEIGHT = { regular: 100, compact: 80 } as const;

export const MAX_CONTENT_WIDTH = 720;
export const ROOMY_WIDTH = 600;
export const COMPACT_HEIGHT = 700;

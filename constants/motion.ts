const FADE_MS = 125;

/** The stars fly for this long, and Done is deaf until they land. */
export const STAR_FLIGHT_MS = 1200;

/** Taps closer together than this belong to one gesture. */
export const DOUBLE_TAP_MS = 450;

export const STEP_CHANGE_MS = 400;

export const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: FADE_MS } as const;

import type { Motion } from './motion';
import { bubble } from './parts/bathroom';
import { sparkle } from './parts/play';
import { at, move, type Layer, type Piece } from './stage';

export function sway(degrees: number, times = 1): Motion {
  return { turn: [0, degrees, 0, -degrees], times };
}

/** Fades in, travels this far, fades out and goes back unseen. */
export function drift(x: number, y: number, lead: number, times = 1): Motion {
  const shares = [0, 0.2, 0.4, 0.6, 0.8, 1];
  return {
    x: shares.map((share) => share * x),
    y: shares.map((share) => share * y),
    opacity: [0, 1, 1, 1, 1, 0],
    lead,
    times,
  };
}

/** Appears, flies in an arc to a place this far away and fades there. It is highest 0.4 into the loop. */
export function toss(x: number, y: number, height: number): Motion {
  return {
    x: [0, 0, 0, 0.3, 0.7, 0.95, 1, 1, 1, 1].map((share) => share * x),
    y: [0, 0, 2, -0.75 * height, -height, -0.4 * height, y, y, y, y],
    turn: [0, 0, -8, 4, 16, 20, 8, 8, 8, 8],
    opacity: [0, 1, 1, 1, 1, 1, 1, 1, 1, 0],
  };
}

/** The right arm's part in a toss. */
export const THROW: Motion = { turn: [0, 0, 10, -30, -24, -10, 0, 0, 0, 0] };

export function twinkle(piece: Piece, lead = 0): Layer {
  return move({ scale: [1, 0.55], opacity: [1, 0.6], times: 2, lead }, piece);
}

export function glint(x: number, y: number, size: number, lead = 0): Layer {
  return twinkle(at(sparkle, x, y, size), lead);
}

export function bubbles(x: number, y: number, height: number): Layer[] {
  return [
    move(drift(-7, -height, 0.6), at(bubble, x, y, 14)),
    move(drift(3, -height, 0.2), at(bubble, x + 2, y, 10)),
  ];
}

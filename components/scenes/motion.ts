/** How far a layer is from where it was placed, in stage units and clockwise degrees. */
export interface Pose {
  x: number;
  y: number;
  turn: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
}

/** Values spread evenly over the loop. The last leads back to the first, so a loop has no seam. */
type Track = readonly number[];

export interface Motion extends Partial<Record<keyof Pose | 'scale', Track>> {
  /** How many whole times the tracks play in one loop of the scene. */
  times?: number;
  /** A head start, as a share of the tracks. */
  lead?: number;
}

// Flat at a peak or a hold, so the curve never overshoots a value.
function slope(before: number, after: number): number {
  'worklet';
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

function sample(track: Track | undefined, time: number, rest: number): number {
  'worklet';
  if (!track) return rest;
  const count = track.length;
  const index = Math.floor(time * count);
  const t = time * count - index;
  const before = track[(index + count - 1) % count] ?? rest;
  const from = track[index % count] ?? rest;
  const to = track[(index + 1) % count] ?? rest;
  const after = track[(index + 2) % count] ?? rest;
  const rise = to - from;
  const leaving = slope(from - before, rise);
  const arriving = slope(rise, after - to);
  return from + rise * t * t * (3 - 2 * t) + t * (1 - t) * (leaving * (1 - t) - arriving * t);
}

export function poseAt(motion: Motion, loops: number): Pose {
  'worklet';
  const time = loops * (motion.times ?? 1) + (motion.lead ?? 0);
  const scale = sample(motion.scale, time, 1);
  return {
    x: sample(motion.x, time, 0),
    y: sample(motion.y, time, 0),
    turn: sample(motion.turn, time, 0),
    scaleX: scale * sample(motion.scaleX, time, 1),
    scaleY: scale * sample(motion.scaleY, time, 1),
    opacity: sample(motion.opacity, time, 1),
  };
}

import { placeActor, type Actor } from './actor';
import type { Outfit } from './parts/body';
import type { Layer, Piece } from './stage';

export interface Script {
  seconds: number;
  /** The share of the loop at which the action reads best. Stills show it, and the loop starts from it. */
  still: number;
  layers: Layer[];
}

interface Setting extends Omit<Script, 'layers'> {
  head: [x: number, y: number, size: number];
  wears: Outfit;
}

/** Takes a scene from back to front. Neighbours that hold still share a layer, and so one view. */
export function script(
  { head, wears, ...timing }: Setting,
  compose: (me: Actor) => (Piece | Layer)[],
): Script {
  const layers: Layer[] = [];
  for (const item of compose(placeActor(...head, wears))) {
    const last = layers[layers.length - 1];
    if ('pieces' in item) layers.push(item);
    else if (last && !last.motion) last.pieces.push(item);
    else layers.push({ pieces: [item] });
  }
  return { ...timing, layers };
}

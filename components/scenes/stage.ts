import type { Drawing } from '@/components/art/Art';
import type { Animal } from '@/domain/catalog';

import type { Motion, Pose } from './motion';

export const STAGE = 100;
export const CANVAS = 32;

export type Part = Drawing | ((animal: Animal) => Drawing);

/** A part with its centre at a place on the stage. */
export interface Piece {
  part: Part;
  x: number;
  y: number;
  size: number;
  turn: number;
  mirrored?: boolean;
}

/** Pieces that move as one. They turn and grow around the centre of the first. */
export interface Layer {
  pieces: [Piece, ...Piece[]];
  motion?: Motion;
}

export function at(part: Part, x: number, y: number, size: number, turn = 0): Piece {
  return { part, x, y, size, turn };
}

export function mirror(piece: Piece): Piece {
  return { ...piece, mirrored: true };
}

export function move(motion: Motion, ...pieces: Layer['pieces']): Layer {
  return { pieces, motion };
}

export function drawingOf({ part }: Piece, animal: Animal): Drawing {
  return typeof part === 'function' ? part(animal) : part;
}

/** The square that a layer is drawn in. A moving one is centred on its pivot, as a view turns on its centre. */
export function frameOf({ pieces, motion }: Layer): { left: number; top: number; side: number } {
  if (!motion) return { left: 0, top: 0, side: STAGE };
  const [pivot] = pieces;
  const reaches = pieces.map(({ x, y, size, turn }) => {
    const angle = (turn * Math.PI) / 180;
    const turnedSize = size * (Math.abs(Math.cos(angle)) + Math.abs(Math.sin(angle)));
    return Math.max(Math.abs(x - pivot.x), Math.abs(y - pivot.y)) + turnedSize / 2;
  });
  const reach = Math.ceil(Math.max(...reaches));
  return { left: pivot.x - reach, top: pivot.y - reach, side: 2 * reach };
}

export function pieceTransform({ x, y, size, turn, mirrored }: Piece): string {
  const scale = size / CANVAS;
  const corner = -CANVAS / 2;
  return `translate(${x} ${y}) rotate(${turn}) scale(${mirrored ? -scale : scale} ${scale}) translate(${corner} ${corner})`;
}

export function poseTransform({ pieces: [{ x, y }] }: Layer, pose: Pose): string {
  return `translate(${x + pose.x} ${y + pose.y}) rotate(${pose.turn}) scale(${pose.scaleX} ${pose.scaleY}) translate(${-x} ${-y})`;
}

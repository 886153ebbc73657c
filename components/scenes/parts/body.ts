import type { Part } from '@/components/scenes/stage';

import { perAnimal } from './looks';
import { dots, draw, fill, INK, line, oval } from './pen';

/** A sleeve or a trouser leg, and the share of the limb that it covers. */
type Cloth = [colour: string, share: number];
export type Outfit = 'fur' | 'clothes' | 'pyjamas';

export const LIMB_LENGTH = 10;

/** Points right from the middle of the canvas, so that it turns at its joint. */
export function limb(width: number, cloth?: Cloth): Part {
  return perAnimal(({ paws }) => [
    line(paws, width, `M16 16h${LIMB_LENGTH}`),
    cloth ? line(cloth[0], width * 1.2, `M16 16h${LIMB_LENGTH * cloth[1]}`) : '',
    oval(paws, 16 + LIMB_LENGTH, 16, width * 0.62),
  ]);
}

function legs(...trousers: string[]): Part {
  return perAnimal(({ paws }) => [line(paws, 7, 'M10.5 9v14h-2M21.5 9v14h2'), ...trousers]);
}

const TORSO = 'M13 3h6q8 2 8 14v8q0 4-4 4H9q-4 0-4-4v-8q0-12 8-14z';

export const OUTFITS: Record<Outfit, { body: Part; legs: Part; sleeve?: Cloth; trouserLeg?: Cloth }> = {
  fur: {
    body: perAnimal(({ fur, belly }) => [fill(fur, TORSO), oval(belly, 16, 19, 6.5, 8)]),
    legs: legs(),
  },
  clothes: {
    body: draw(fill(INK.blue, TORSO), line(INK.sky, 2.4, 'M5 18h22M5 23h22', 'butt')),
    legs: legs(line(INK.darkBlue, 9.4, 'M10.5 7v10M21.5 7v10', 'butt')),
    sleeve: [INK.blue, 0.3],
    trouserLeg: [INK.darkBlue, 0.3],
  },
  pyjamas: {
    body: draw(
      fill(INK.purple, TORSO),
      line(INK.lilac, 1.6, 'M10 7v21M22 7v21'),
      dots(INK.yellow, 2.4, '16 13, 16 18.5, 16 24'),
    ),
    legs: legs(line(INK.purple, 9, 'M10.5 7v14M21.5 7v14', 'butt')),
    sleeve: [INK.purple, 0.65],
    trouserLeg: [INK.purple, 0.65],
  },
};

export const openPaw = perAnimal(({ paws, belly }) => [
  line(paws, 5, 'M11 17L8.5 7M15.5 16V4.5M20 17l2.5-10M10 22l-5.5-5'),
  oval(paws, 15.5, 20.5, 8.5, 9),
  oval(belly, 15.5, 21, 4.6, 4),
  dots(belly, 2.6, '8.8 8, 15.5 5.6, 22.2 8'),
]);

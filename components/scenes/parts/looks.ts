import type { Drawing } from '@/components/art/Art';
import type { Animal } from '@/domain/catalog';

import { draw } from './pen';

/** The colours of an animal's face, and where its features lie on the canvas. */
interface Look {
  fur: string;
  paws: string;
  belly: string;
  eyes: [fromMiddle: number, y: number, radius?: number];
  mouth: number;
  lids?: string;
}

const LOOKS: Record<Animal, Look> = {
  fox: { fur: '#FF822D', paws: '#F2661F', belly: '#FFDEA7', eyes: [3.5, 18.5], mouth: 26.2 },
  panda: { fur: '#6B6494', paws: '#7E77A8', belly: '#F4F4F4', eyes: [4, 16.5], mouth: 24, lids: '#635994' },
  lion: { fur: '#FFB02E', paws: '#EE9722', belly: '#FFDEA7', eyes: [4, 14.5], mouth: 23.6 },
  rabbit: { fur: '#CDC4D6', paws: '#B3A7C2', belly: '#F4F4F4', eyes: [4, 18.5], mouth: 25.2 },
  frog: { fur: '#00D26A', paws: '#00B45B', belly: '#FFF478', eyes: [6.5, 8.5, 3.8], mouth: 22.6 },
  koala: { fur: '#9B9B9B', paws: '#838383', belly: '#E0E0E0', eyes: [6, 17.5], mouth: 26 },
  tiger: { fur: '#FF822D', paws: '#F2661F', belly: '#F3EEF8', eyes: [4, 15.5], mouth: 25 },
  bear: { fur: '#A56953', paws: '#B97B60', belly: '#F3AD61', eyes: [4, 16.5], mouth: 24 },
  cat: { fur: '#FFB02E', paws: '#EE9722', belly: '#FFDEA7', eyes: [4, 18.5], mouth: 25.2 },
  dog: { fur: '#F3C07B', paws: '#DFA35A', belly: '#FFE9C4', eyes: [3, 13.5], mouth: 24.4 },
};

/** The fox's face is drawn half a unit left of the others. */
const middleOf = (animal: Animal): number => (animal === 'fox' ? 15.5 : 16);

/** A part that differs by animal. Each is drawn once, when first shown. */
export function perAnimal(shapes: (look: Look, middle: number) => string[]): (animal: Animal) => Drawing {
  const drawn: Partial<Record<Animal, Drawing>> = {};
  return (animal) => (drawn[animal] ??= draw(...shapes(LOOKS[animal], middleOf(animal))));
}

/** Hair or a hat, shifted to clear each animal's eyes. */
export function onBrow(...shapes: string[]): (animal: Animal) => Drawing {
  return perAnimal(({ eyes: [, y] }) => [
    `<g transform="translate(0 ${(y - 16) * 0.625})">`,
    ...shapes,
    '</g>',
  ]);
}

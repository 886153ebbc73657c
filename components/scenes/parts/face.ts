import { ANIMAL_FACES } from '@/components/art/animals';
import type { Part } from '@/components/scenes/stage';

import { perAnimal } from './looks';
import { dots, edged, fill, INK, line, oval } from './pen';

const LIPS = '#8E1B45';

export const face: Part = (animal) => ANIMAL_FACES[animal];

function closedEyes(curve: number): Part {
  return perAnimal(({ fur, lids, eyes: [fromMiddle, y, radius = 1.8] }, middle) => {
    const [left, right] = [middle - fromMiddle, middle + fromMiddle];
    const half = 0.7 + radius / 2;
    const lash = (x: number): string => `M${x - half} ${y - curve / 4}q${half} ${curve} ${2 * half} 0`;
    return [
      dots(lids ?? fur, 2 * radius, `${left} ${y}, ${right} ${y}`),
      line(lids ? INK.white : INK.black, 1, lash(left) + lash(right)),
    ];
  });
}

export const shutEyes = closedEyes(2);
export const happyEyes = closedEyes(-2.6);

export const sunglasses = perAnimal(({ eyes: [fromMiddle, y] }, middle) => {
  const spread = Math.max(fromMiddle, 4.4);
  const lenses = `${middle - spread} ${y}, ${middle + spread} ${y}`;
  return [
    line(INK.pink, 1.2, `M${middle - spread - 5} ${y - 1}H${middle + spread + 5}`),
    dots(INK.pink, 8, lenses),
    dots(INK.black, 6, lenses),
    line(INK.white, 0.6, `M${middle - spread - 1.6} ${y}l1.4-1.6M${middle + spread - 1.6} ${y}l1.4-1.6`),
  ];
});

export const openMouth = perAnimal(({ mouth }, middle) => [
  edged(fill(LIPS, `M${middle - 3.7} ${mouth - 1.7}h7.4a3.7 4.2 0 0 1-7.4 0z`), LIPS, 0.9),
  oval('#FF8687', middle, mouth + 1.4, 2.1, 1.1),
]);

export const teeth = perAnimal(({ mouth }, middle) => [
  edged(fill(LIPS, `M${middle - 5} ${mouth - 2.2}q5 1 10 0-.5 5.4-5 5.4t-5-5.4z`), LIPS, 0.8),
  fill(INK.white, `M${middle - 4.7} ${mouth - 1.9}q4.7 1 9.4 0l-.7 2.4q-4 1.2-8 0z`),
  line(INK.sky, 0.25, `M${middle} ${mouth - 1.2}v2.1m-2.3-2.2v2m4.6-2v2`),
]);

import moon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import star from '@iconify-icons/fluent-emoji-flat/star';

import { drift, glint, sway, twinkle } from '@/components/scenes/effects';
import {
  coatBack,
  coatFront,
  hanger,
  hood,
  nightcap,
  pyjamaTop,
  pyjamaTrousers,
  shirt,
  shoe,
  snowflake,
  sock,
  trousers,
  zip,
  zipPull,
} from '@/components/scenes/parts/clothes';
import { script } from '@/components/scenes/script';
import { at, mirror, move } from '@/components/scenes/stage';

/** Clothes show for most of the loop, and go back to their start unseen. */
const WORN = [0, 1, 1, 1, 1, 1, 1, 1, 1, 0];
const ZIPPED = [0, 0, 0, 0, 1, 1, 1, 1, 1, 0];

export const DRESSING = {
  getDressed: script({ seconds: 4.5, still: 0.7, head: [50, 30, 48], wears: 'fur' }, (me) => [
    move(sway(8, 2), at(hanger, 15, 26, 25)),
    { ...me.legs, y: 86 },
    move({ turn: [70, 70, 70, 60, 0, 0, 0, 0, 0, 20] }, me.leftArm(20, 64)),
    move({ turn: [-70, -70, -70, -60, 0, 0, 0, 0, 0, -20] }, me.rightArm(80, 64)),
    { ...me.body, y: 63, size: 42 },
    move(
      { y: [8, 8, 8, 8, 8, 6, 0, 0, 0, 0], opacity: [0, 0, 0, 0, 0, 1, 1, 1, 1, 0] },
      at(trousers, 50, 80, 35),
    ),
    me.face,
    move({ y: [-46, -44, -30, -10, 0, 0, 0, 0, 0, 0], opacity: WORN }, at(shirt, 50, 63, 56)),
    glint(85, 28, 16, 0.6),
  ]),
  socks: script({ seconds: 3.5, still: 0.5, head: [50, 22, 42], wears: 'clothes' }, (me) => [
    me.leftLeg(36, 76),
    me.rightLeg(64, 76),
    me.body,
    move({ turn: [6, 6, 0, 0] }, me.face),
    move(sway(6, 2), mirror(at(sock, 32, 77, 40, 14))),
    move(
      {
        x: [12, 11, 6, 1, 0, 0, 0, 0, 0, 0],
        y: [7, 7, 6, 1, -2, 0, 0, 0, 0, 0],
        turn: [-25, -22, -10, 0, 0, 0, -8, 4, -8, 0],
        opacity: WORN,
      },
      at(sock, 68, 77, 40, -14),
    ),
    me.leftArm(28, 56),
    move({ turn: [4, 10, 12, 2, -8, 0, -30, -50, -40, -10] }, me.rightArm(71, 58)),
  ]),
  shoes: script({ seconds: 3.5, still: 0.5, head: [50, 25, 46], wears: 'clothes' }, (me) => [
    me.leftLeg(38, 78),
    move({ turn: [-50, -55, -50, -20, 0, 0, 0, 0, 0, -10] }, me.rightLeg(62, 78)),
    move(sway(14, 2), me.leftArm(23, 54)),
    move(sway(14, 2), me.rightArm(77, 54)),
    me.body,
    move({ turn: [7, 7, 0, 0] }, me.face),
    mirror(at(shoe, 27, 81, 44)),
    move(
      {
        x: [5, 5, 3, 1, 0, 0, 0, 0, 0, 0],
        y: [0, 0, 0, 0, 0, 0, -5, 0, -5, 0],
        turn: [0, 0, 0, 0, 0, 0, -16, 0, -16, 0],
      },
      at(shoe, 73, 81, 44),
    ),
    glint(86, 34, 14),
  ]),
  coat: script({ seconds: 4.5, still: 0.7, head: [50, 29, 42], wears: 'clothes' }, (me) => [
    { ...me.legs, y: 87 },
    me.leftArm(19, 73),
    me.rightArm(81, 73),
    at(coatBack, 50, 65, 70),
    { ...me.body, y: 64, size: 42 },
    move({ scaleX: [0.2, 0.2, 0.9, 1, 1, 1, 1, 1, 1, 1] }, at(coatFront, 66, 65, 44)),
    move({ scaleX: [0.2, 0.2, 0.2, 0.9, 1, 1, 1, 1, 1, 1] }, mirror(at(coatFront, 34, 65, 44))),
    move({ scaleY: [0.1, 0.1, 0.1, 0.1, 0.1, 0.55, 1, 1, 1, 1], opacity: ZIPPED }, at(zip, 50, 83, 58)),
    at(hood, 50, 28, 53),
    me.face,
    move({ y: [24, 24, 24, 24, 24, 12, 0, 0, 0, 0], opacity: ZIPPED }, at(zipPull, 50, 57, 9)),
    move({ ...drift(-4, 26, 0.75), turn: [-30, 30, -30, 30] }, at(snowflake, 88, 20, 17)),
  ]),
  pyjamas: script({ seconds: 4.5, still: 0.7, head: [48, 34, 46], wears: 'fur' }, (me) => [
    move(sway(8), at(moon, 85, 26, 24)),
    { ...me.legs, y: 87 },
    me.leftArm(22, 73),
    me.rightArm(74, 73),
    { ...me.body, y: 66, size: 38 },
    me.face,
    move(
      { y: [7, 6, 0, 0, 0, 0, 0, 0, 0, 0], scaleY: [0.4, 0.5, 1, 1, 1, 1, 1, 1, 1, 1], opacity: WORN },
      at(pyjamaTrousers, 48, 83, 34),
    ),
    move(
      { y: [-40, -40, -40, -30, -6, 0, 0, 0, 0, 0], opacity: [0, 0, 0, 1, 1, 1, 1, 1, 1, 0] },
      at(pyjamaTop, 48, 67, 58),
    ),
    move(
      { y: [-6, -6, -6, -6, -6, -6, 0, 0, 0, 0], opacity: [0, 0, 0, 0, 0, 0, 1, 1, 1, 0] },
      at(nightcap, 51, 16, 33, 6),
    ),
    twinkle(at(star, 14, 34, 14), 0.6),
  ]),
};

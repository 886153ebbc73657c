import backpack from '@iconify-icons/fluent-emoji-flat/backpack';
import cloud from '@iconify-icons/fluent-emoji-flat/cloud';
import book from '@iconify-icons/fluent-emoji-flat/green-book';
import pencil from '@iconify-icons/fluent-emoji-flat/pencil';
import schoolhouse from '@iconify-icons/fluent-emoji-flat/school';
import star from '@iconify-icons/fluent-emoji-flat/star';
import teddy from '@iconify-icons/fluent-emoji-flat/teddy-bear';

import type { Actor } from '@/components/scenes/actor';
import { drift, sway, THROW, toss } from '@/components/scenes/effects';
import { shirt, sock, washingMachine } from '@/components/scenes/parts/clothes';
import { fishBowl, fishFood, flakes, goldfish } from '@/components/scenes/parts/kitchen';
import {
  ball,
  brick,
  clipboard,
  desk,
  letterC,
  path,
  tick,
  toyBox,
  worksheet,
} from '@/components/scenes/parts/play';
import { script } from '@/components/scenes/script';
import { at, move, type Layer, type Piece } from '@/components/scenes/stage';

/** Stands on the left and throws to the right. */
function thrower(me: Actor): (Piece | Layer)[] {
  return [me.legs, me.leftArm(8, 69), me.body, me.face, move(THROW, me.rightArm(50, 52))];
}

export const CHORES = {
  packBag: script({ seconds: 3.2, still: 0.47, head: [26, 33, 44], wears: 'clothes' }, (me) => [
    ...thrower(me),
    move(toss(14, 28, 22), at(book, 54, 42, 27)),
    move({ scaleY: [1, 1, 1, 1, 1, 1, 0.93, 1.03, 1, 1] }, at(backpack, 67, 68, 58)),
  ]),
  tidyUp: script({ seconds: 3.2, still: 0.47, head: [25, 33, 44], wears: 'clothes' }, (me) => [
    ...thrower(me),
    move({ y: [0, 0, 0, 0, 0, 0, 1, -7, 0, 0] }, at(ball, 82, 63, 21, 20)),
    at(brick, 52, 63, 16, -20),
    move(toss(12, 20, 17), at(teddy, 56, 40, 36)),
    at(toyBox, 67, 78, 54),
  ]),
  laundry: script({ seconds: 3.6, still: 0.4, head: [24, 33, 44], wears: 'fur' }, (me) => [
    at(washingMachine, 69, 66, 58),
    move({ turn: [0, 360], times: 2 }, at(sock, 69, 71.5, 21)),
    ...thrower(me),
    move(
      {
        ...toss(15, 29.5, 21),
        scale: [1, 1, 1, 1, 1, 0.9, 0.65, 0.6, 0.6, 0.6],
        turn: [0, 0, -8, 4, 16, 30, 70, 220, 400, 560],
      },
      at(shirt, 54, 42, 36),
    ),
  ]),
  feedPet: script({ seconds: 3.6, still: 0, head: [25, 33, 44], wears: 'clothes' }, (me) => [
    me.legs,
    me.leftArm(8, 69),
    me.body,
    at(fishBowl, 68, 71, 54),
    move({ x: [0, -3, 0, 5], y: [0, -5, -2, 2], turn: [15, 40, 0, -10] }, at(goldfish, 67, 76, 25)),
    move(drift(0, 26, 0.2, 2), at(flakes, 68, 40, 11)),
    move(drift(-4, 26, 0.65, 2), at(flakes, 69, 40, 11, 90)),
    move(sway(4, 6), me.rightArm(54, 33), at(fishFood, 62, 27, 25, 135)),
    me.face,
  ]),
  school: script({ seconds: 4, still: 0.05, head: [29, 41, 40], wears: 'clothes' }, (me) => [
    at(path, 55, 77, 80),
    at(schoolhouse, 70, 37, 56),
    move(sway(28, 4), me.leftLeg(24, 91)),
    move(sway(-28, 4), me.rightLeg(35, 91)),
    move(sway(22, 4), me.rightArm(52, 62)),
    move({ y: [0, -2], times: 8 }, at(backpack, 15, 67, 30, -8), me.body, me.leftArm(24, 75), me.face),
    move(drift(-18, 0, 0.4), at(cloud, 38, 13, 20)),
  ]),
  homework: script({ seconds: 4, still: 0.92, head: [52, 26, 50], wears: 'clothes' }, (me) => [
    me.body,
    at(desk, 50, 76, 88),
    at(worksheet, 46, 75, 56),
    move({ opacity: [1, 0, 0.3, 1, 1, 1, 1, 1] }, at(letterC, 59, 75, 18)),
    me.leftArm(27, 61),
    move({ turn: [0, 8, 16, 20, 12, 2], times: 2 }, me.rightArm(79, 58)),
    move({ x: [0, -4, -6, -4, 0, 1], y: [-4, -4, 0, 4, 3, -2], times: 2 }, at(pencil, 75, 62, 30, -6)),
    move({ turn: [-2, 6] }, me.face),
  ]),
  anything: script({ seconds: 4, still: 0.65, head: [27, 33, 46], wears: 'clothes' }, (me) => [
    at(clipboard, 71, 58, 62),
    move({ scale: [0.2, 1.3, 1, 1, 1, 1, 1, 1], opacity: [0, 1, 1, 1, 1, 1, 1, 0] }, at(tick, 61.5, 49, 11)),
    move(
      { scale: [0.2, 0.2, 0.2, 1.3, 1, 1, 1, 1], opacity: [0, 0, 0, 1, 1, 1, 1, 0] },
      at(tick, 61.5, 62, 11),
    ),
    move(
      { scale: [0.2, 0.2, 0.2, 0.2, 0.2, 1.2, 1, 1], opacity: [0, 0, 0, 0, 0, 1, 1, 0] },
      at(star, 61.5, 75, 15),
    ),
    me.legs,
    me.leftArm(9, 70),
    move({ turn: [-30, -36, -20, 0, 10, 30, 20, -10] }, me.rightArm(51, 61)),
    me.body,
    move(sway(4), me.face),
  ]),
};

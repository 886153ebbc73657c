import cloud from '@iconify-icons/fluent-emoji-flat/cloud';
import suitcase from '@iconify-icons/fluent-emoji-flat/luggage';
import palm from '@iconify-icons/fluent-emoji-flat/palm-tree';
import popper from '@iconify-icons/fluent-emoji-flat/party-popper';
import pencil from '@iconify-icons/fluent-emoji-flat/pencil';
import star from '@iconify-icons/fluent-emoji-flat/star';
import sun from '@iconify-icons/fluent-emoji-flat/sun';

import { drift, glint, sway, twinkle } from '@/components/scenes/effects';
import type { Motion } from '@/components/scenes/motion';
import { moonCradle } from '@/components/scenes/parts/bedroom';
import { nightcap } from '@/components/scenes/parts/clothes';
import {
  ball,
  clipboard,
  confetti,
  hammock,
  hammockPosts,
  kite,
  kiteString,
  medal,
  sand,
  swimRing,
  thought,
  tick,
  waves,
} from '@/components/scenes/parts/play';
import { script } from '@/components/scenes/script';
import { at, mirror, move } from '@/components/scenes/stage';

const HOP: Motion = { y: [0, 3, 10, 3], times: 3 };
const STAR_HOP: Motion = {
  x: [-24, -24, -13, 0, 13, 24, 24, 13, 0, -13],
  y: [14, 16, 4, 0, 1, 7, 9, 1, 0, 4],
  turn: [0, 0, 8, 8, 4, 0, 0, -8, -8, -4],
};

/** Scenes for the states of a day rather than for an activity. */
export const MOMENTS = {
  celebrate: script({ seconds: 2.7, still: 0, head: [50, 27, 48], wears: 'clothes' }, (me) => [
    move({ ...drift(2, -40, 0.55, 2), turn: [0, 60] }, at(confetti, 15, 56, 24)),
    move({ ...drift(-2, -40, 0.6, 2), turn: [0, -60] }, at(confetti, 85, 56, 24)),
    move({ ...HOP, turn: [0, -8, -26, -8] }, me.leftLeg(35, 82)),
    move({ ...HOP, turn: [0, 8, 26, 8] }, me.rightLeg(65, 82)),
    move({ ...HOP, turn: [0, -14, -50, -14] }, me.leftArm(22, 44)),
    move({ ...HOP, turn: [0, 14, 50, 14] }, me.rightArm(78, 44)),
    move(HOP, me.body, me.face, me.happyEyes, me.openMouth),
    move({ scale: [1, 0.85, 1.12], times: 2 }, at(popper, 17, 76, 28, -20)),
    move({ scale: [1, 0.85, 1.12], times: 2 }, mirror(at(popper, 83, 76, 28, 20))),
  ]),
  goodnight: script({ seconds: 5, still: 0, head: [52, 39, 42], wears: 'pyjamas' }, (me) => [
    move(
      sway(5),
      me.body,
      me.face,
      me.shutEyes,
      at(nightcap, 56, 20, 33, 6),
      at(moonCradle, 50, 54, 86),
      me.leftArm(42, 74),
      me.rightArm(62, 74),
    ),
    twinkle(at(star, 20, 20, 16)),
    twinkle(at(star, 84, 24, 12), 0.3),
    glint(36, 9, 9, 0.7),
  ]),
  freeTime: script({ seconds: 4, still: 0.1, head: [33, 38, 44], wears: 'clothes' }, (me) => [
    move(sway(9), at(kiteString, 59, 55, 68), at(kite, 78, 24, 42, 20)),
    me.leftLeg(25, 91),
    move({ turn: [-30, 0, 10, 14], times: 2 }, me.rightLeg(47, 89)),
    move(sway(16, 2), me.leftArm(9, 68)),
    me.rightArm(59, 55),
    me.body,
    move(sway(4), me.face),
    move(
      { x: [0, 12, 20, 11], y: [0, -14, 0, -3], turn: [0, 110, 200, 100], times: 2 },
      at(ball, 64, 83, 23),
    ),
  ]),
  allDone: script({ seconds: 3.6, still: 0, head: [50, 28, 52], wears: 'clothes' }, (me) => [
    me.legs,
    move(sway(14, 2), me.leftArm(19, 46)),
    move(sway(-14, 2), me.rightArm(81, 46)),
    me.body,
    move(sway(10, 2), at(medal, 50, 48, 76)),
    move(sway(4), me.face, me.happyEyes),
    glint(15, 24, 16),
    glint(18, 74, 11, 0.3),
    move({ scale: [1, 1.12], times: 2 }, at(tick, 82, 74, 22)),
  ]),
  dayOff: script({ seconds: 5, still: 0, head: [36, 44, 42], wears: 'clothes' }, (me) => [
    move(sway(20), at(sun, 75, 20, 32)),
    move({ x: [0, 8] }, at(cloud, 60, 22, 24)),
    at(hammockPosts, 50, 54, 96),
    move({ y: [0, 2], turn: [0, 14, 0, 14] }, me.forearm([60, 70], [72, 51])),
    move({ y: [0, 2] }, me.forearm([62, 73], [81, 55])),
    move(
      { y: [0, 2] },
      { ...me.body, x: 52, y: 66, turn: -65 },
      { ...me.face, turn: -16 },
      { ...me.happyEyes, turn: -16 },
    ),
    move({ y: [0, 1], scaleY: [1, 1.06] }, at(hammock, 50, 67, 88)),
  ]),
  paused: script({ seconds: 4, still: 0, head: [42, 33, 44], wears: 'fur' }, (me) => [
    move(sway(3), at(palm, 75, 50, 52)),
    at(sand, 50, 84, 94),
    at(suitcase, 77, 73, 32),
    me.legs,
    move(sway(20, 3), me.leftArm(16, 47)),
    me.rightArm(66, 62),
    me.body,
    move(sway(6, 2), at(swimRing, 42, 68, 46)),
    move(sway(4), me.face, me.sunglasses),
    move({ x: [-3, 3], times: 2 }, at(waves, 50, 93, 78)),
  ]),
  noRoutine: script({ seconds: 4, still: 0.3, head: [30, 35, 46], wears: 'clothes' }, (me) => [
    at(clipboard, 72, 68, 50, 6),
    me.leftLeg(23, 90),
    move({ turn: [0, -14], times: 5 }, me.rightLeg(38, 90)),
    me.leftArm(11, 72),
    me.rightArm(55, 68),
    me.body,
    move({ turn: [-4, 8, 8] }, me.face),
    move({ scale: [0.85, 1, 1], y: [2, 0, -1] }, at(thought, 71, 23, 36)),
    move({ x: [0, -3], y: [0, 2], times: 3 }, at(pencil, 85, 62, 24)),
  ]),
  welcome: script({ seconds: 3.2, still: 0.3, head: [50, 21, 40], wears: 'clothes' }, (me) => [
    move({ y: [0, 3, -1, 0, 0, 0, 0, 0, 0, 0] }, at(star, 25, 83, 32, -8)),
    move({ y: [0, 0, 0, 0, 0, 0, 3, -1, 0, 0] }, at(star, 75, 78, 36, 8)),
    glint(13, 30, 13),
    glint(88, 22, 11, 0.4),
    move(
      STAR_HOP,
      me.leftLeg(38, 66),
      me.rightLeg(62, 65),
      me.leftArm(28, 36),
      me.rightArm(72, 36),
      me.body,
      me.face,
    ),
  ]),
};

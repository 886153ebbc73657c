import alarmClock from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import moon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import heart from '@iconify-icons/fluent-emoji-flat/red-heart';
import star from '@iconify-icons/fluent-emoji-flat/star';
import sun from '@iconify-icons/fluent-emoji-flat/sun';

import { placeActor } from '@/components/scenes/actor';
import { drift, glint } from '@/components/scenes/effects';
import {
  bedSide,
  blanket,
  headboard,
  lamp,
  lampLight,
  openBook,
  page,
  pillow,
  pullCord,
  quilt,
  ringing,
  snore,
} from '@/components/scenes/parts/bedroom';
import { sparkle } from '@/components/scenes/parts/play';
import { script } from '@/components/scenes/script';
import { at, move } from '@/components/scenes/stage';

const SIT_UP = [9, 9, 9, 0, 0, 0, 0, 4];
const STRETCH = [0.5, 0.5, 0.5, 0.8, 1, 1, 1, 0.6];
const PULL = [22, 20, 10, 1, 0, 0, 0, 0];
const LAMP_ON = [1, 1, 1, 1, 1, 0, 0, 0, 0, 0, 0, 0];

export const BEDTIME = {
  wakeUp: script({ seconds: 4.5, still: 0.55, head: [42, 42, 46], wears: 'pyjamas' }, (me) => [
    move(
      { y: [18, 12, 4, 0, 0, 0, 0, 6], opacity: [0, 1, 1, 1, 1, 1, 1, 0], turn: [0, 40] },
      at(sun, 76, 20, 38),
    ),
    at(headboard, 42, 60, 76),
    at(pillow, 42, 56, 50),
    move({ y: SIT_UP, turn: [-90, -90, -90, -20, 6, -4, 6, -50], scale: STRETCH }, me.leftArm(9, 53)),
    move({ y: SIT_UP, turn: [90, 90, 90, 20, -6, 4, -6, 50], scale: STRETCH }, me.rightArm(75, 53)),
    move({ y: SIT_UP }, me.body, me.face),
    move({ y: SIT_UP, opacity: [1, 1, 1, 1, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1] }, me.shutEyes),
    at(quilt, 42, 83, 66),
    move({ turn: [-10, 10], times: 14 }, at(alarmClock, 79, 76, 32), at(ringing, 79, 72, 38)),
  ]),
  makeBed: script({ seconds: 4, still: 0.42, head: [54, 27, 46], wears: 'clothes' }, (me) => [
    move({ x: PULL }, me.body, me.face),
    at(bedSide, 50, 67, 92),
    move(
      { scaleY: [1, 1, 1, 1, 1, 0.75, 1.15, 1], turn: [-20, -20, -10, 0, 0, 0, 0, 0] },
      at(pillow, 27, 59, 27),
    ),
    move(
      { scaleX: [0.45, 0.5, 0.75, 0.97, 1, 1, 1, 1], scaleY: [1.2, 1.2, 1.1, 1, 1, 1, 1, 1] },
      at(blanket, 87, 72, 100),
    ),
    move({ x: PULL, turn: [0, 0, 0, 0, 50, 35, 55, 10] }, me.leftArm(39, 63)),
    move({ x: PULL, turn: [0, 0, 0, 0, 0, -40, 0, -30] }, me.rightArm(60, 63)),
    glint(20, 28, 15, 0.2),
  ]),
  story: script({ seconds: 4, still: 0, head: [50, 29, 54], wears: 'pyjamas' }, (me) => [
    me.body,
    move({ turn: [-5, 0, 6, 0] }, me.face),
    me.leftArm(17, 72),
    me.rightArm(83, 72),
    at(openBook, 50, 73, 68),
    move(
      { scaleX: [1, 1, 1, 1, 1, 0.1, -1, -1, -1, 1], opacity: [1, 1, 1, 1, 1, 1, 1, 1, 0, 0] },
      at(page, 50, 73, 68),
    ),
    move(drift(6, -30, 0.55), at(star, 83, 50, 15)),
    move(drift(-6, -30, 0.25), at(sparkle, 16, 50, 13)),
  ]),
  cuddle: script({ seconds: 4, still: 0.4, head: [70, 51, 36], wears: 'pyjamas' }, (me) => {
    const grownUp = placeActor(35, 33, 56, 'clothes');
    return [
      grownUp.rightArm(83, 74),
      grownUp.leftLeg(21, 89),
      grownUp.rightLeg(46, 90),
      grownUp.body,
      move({ turn: [2, 10, 10, 6] }, grownUp.face, grownUp.happyEyes),
      move(
        { x: [5, 1, 1, 3], turn: [0, -9, -9, -4] },
        me.body,
        me.leftLeg(64, 92),
        me.rightLeg(78, 92),
        me.leftArm(50, 66),
        me.face,
        me.happyEyes,
      ),
      move({ turn: [14, 0, 0, 4] }, grownUp.leftArm(65, 76)),
      move(drift(4, -14, 0.05), at(heart, 78, 27, 22)),
      move(drift(-2, -14, 0.9), at(heart, 10, 70, 13)),
    ];
  }),
  lightsOut: script({ seconds: 4.5, still: 0.2, head: [28, 42, 42], wears: 'pyjamas' }, (me) => [
    move({ y: [0, 0, 0, 0, 6, 6, 0, 0, 0, 0, 0, 0] }, at(pullCord, 54, 42, 30)),
    at(lamp, 69, 51, 88),
    move({ opacity: LAMP_ON }, at(lampLight, 69, 51, 88)),
    me.legs,
    me.leftArm(12, 77),
    move({ turn: [0, 0, 0, 0, 18, 18, 0, 50, 75, 75, 75, 30] }, me.rightArm(53, 56)),
    me.body,
    me.face,
    move({ opacity: LAMP_ON.map((on) => 1 - on) }, me.shutEyes, at(star, 42, 12, 10)),
    at(moon, 20, 13, 19),
  ]),
  bed: script({ seconds: 4.5, still: 0, head: [46, 45, 48], wears: 'pyjamas' }, (me) => [
    at(headboard, 46, 57, 84),
    at(pillow, 46, 49, 60),
    move({ turn: [-9, -5], y: [0, -1] }, me.face, me.shutEyes),
    move({ scaleY: [1, 1.07], y: [0, -1] }, at(quilt, 46, 80, 74)),
    at(moon, 29, 13, 20),
    ...[0.25, 0.6, 0.92].map((lead) =>
      move({ ...drift(24, -28, lead), scale: [0.4, 0.6, 0.8, 1, 1.1, 1.2] }, at(snore, 61, 37, 16)),
    ),
  ]),
};

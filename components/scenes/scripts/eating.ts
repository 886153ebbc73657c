import banana from '@iconify-icons/fluent-emoji-flat/banana';
import apple from '@iconify-icons/fluent-emoji-flat/red-apple';
import heart from '@iconify-icons/fluent-emoji-flat/red-heart';
import sandwich from '@iconify-icons/fluent-emoji-flat/sandwich';

import type { Actor } from '@/components/scenes/actor';
import { drift, THROW, toss } from '@/components/scenes/effects';
import { drop } from '@/components/scenes/parts/bathroom';
import {
  cerealBowl,
  cerealSpoon,
  dinnerTable,
  fork,
  glass,
  lunchBoxBase,
  lunchBoxLid,
  meatball,
  medicineBottle,
  milk,
  plate,
  spaghetti,
  steam,
  straw,
  syrupSpoon,
  table,
  tablecloth,
  tableFork,
  tableKnife,
  water,
} from '@/components/scenes/parts/kitchen';
import { script } from '@/components/scenes/script';
import { at, move, type Layer, type Piece } from '@/components/scenes/stage';

/** The mouth opens as the right paw brings up what it holds. */
function takeBite(me: Actor, ...held: Piece[]): (Piece | Layer)[] {
  return [
    move({ y: [0, 0, 0, 0, 0, 1.5, 0, 1.5] }, me.face),
    move({ opacity: [0, 0, 0, 1, 1, 1, 1, 1, 0, 0, 0, 0, 0, 0, 0, 0] }, me.openMouth),
    me.rightArm(80, 70),
    move({ turn: [0, 6, 26, 38, 38, 16, 0, -4] }, me.forearm([80, 70], [69, 68]), ...held),
  ];
}

export const EATING = {
  breakfast: script({ seconds: 3, still: 0.25, head: [52, 32, 56], wears: 'clothes' }, (me) => [
    me.body,
    ...takeBite(me, at(cerealSpoon, 58, 68, 30)),
    at(table, 50, 88, 88),
    at(milk, 17, 67, 38),
    at(cerealBowl, 50, 73, 40),
  ]),
  dinner: script({ seconds: 3.4, still: 0.25, head: [52, 32, 56], wears: 'clothes' }, (me) => [
    me.body,
    at(dinnerTable, 50, 87, 82),
    at(spaghetti, 38, 70, 56),
    ...takeBite(me, at(fork, 61, 68, 28), at(meatball, 48, 68, 10)),
    move(drift(-3, -18, 0.2), at(steam, 17, 58, 18)),
  ]),
  drink: script({ seconds: 4, still: 0.1, head: [37, 35, 60], wears: 'clothes' }, (me) => [
    me.leftArm(13, 80),
    me.body,
    move({ scaleX: [1, 1.05], times: 5 }, me.face, me.happyEyes),
    at(glass, 75, 72, 48),
    at(straw, 60, 68, 56),
    move({ scaleY: [1, 0.95, 0.75, 0.55, 0.35, 0.12, 0.12] }, at(water, 75, 90, 58)),
    me.rightArm(62, 79),
    move({ y: [0, -4], times: 2 }, at(drop, 82, 30, 20)),
  ]),
  medicine: script({ seconds: 4, still: 0.25, head: [54, 33, 56], wears: 'clothes' }, (me) => [
    me.body,
    me.leftArm(30, 76),
    ...takeBite(me, at(syrupSpoon, 60, 68, 38)),
    at(medicineBottle, 21, 70, 48),
    move({ scale: [0.3, 0.3, 0.3, 0.3, 1, 1], opacity: [0, 0, 0, 0, 1, 1] }, at(heart, 88, 28, 16)),
  ]),
  lunchBox: script({ seconds: 4, still: 0.45, head: [24, 28, 44], wears: 'clothes' }, (me) => [
    me.legs,
    me.leftArm(8, 64),
    me.body,
    me.face,
    move({ scaleY: [0.3, 1, 1, 1, 1, 1, 1, 1, 1, 0.3] }, at(lunchBoxLid, 65, 75, 60)),
    move(THROW, me.rightArm(50, 44)),
    move({ y: [15, 0, 0, 0, 0, 0, 0, 0, 0, 15] }, at(banana, 66, 63, 26), at(sandwich, 53, 65, 30)),
    move(toss(24, 32, 14), at(apple, 56, 36, 23)),
    at(lunchBoxBase, 65, 84, 60),
  ]),
  setTable: script({ seconds: 4.5, still: 0.75, head: [50, 24, 46], wears: 'clothes' }, (me) => [
    me.body,
    me.face,
    at(tablecloth, 50, 72, 92),
    move(
      { y: [-18, -16, 0, 0, 0, 0, 0, 0, 0, 0], opacity: [0, 1, 1, 1, 1, 1, 1, 1, 1, 0] },
      at(plate, 50, 69, 37),
    ),
    move(
      { y: [-28, -28, -28, -24, 0, 0, 0, 0, 0, 0], opacity: [0, 0, 0, 1, 1, 1, 1, 1, 1, 0] },
      at(tableFork, 23, 69, 28, 6),
    ),
    move(
      { y: [-28, -28, -28, -28, -28, -24, 0, 0, 0, 0], opacity: [0, 0, 0, 0, 0, 1, 1, 1, 1, 0] },
      at(tableKnife, 77, 69, 28, -6),
    ),
    move({ turn: [0, -10, -35, 20, -15, 0, 0, 0, 0, 0] }, me.leftArm(26, 51)),
    move({ turn: [0, 10, 35, 0, 0, -20, 15, 0, 0, 0] }, me.rightArm(74, 51)),
  ]),
};

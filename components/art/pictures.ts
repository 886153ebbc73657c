import bandage from '@iconify-icons/fluent-emoji-flat/adhesive-bandage';
import alarmClock from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import painting from '@iconify-icons/fluent-emoji-flat/artist-palette';
import balloon from '@iconify-icons/fluent-emoji-flat/balloon';
import chart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import bell from '@iconify-icons/fluent-emoji-flat/bell';
import bicycle from '@iconify-icons/fluent-emoji-flat/bicycle';
import book from '@iconify-icons/fluent-emoji-flat/books';
import flag from '@iconify-icons/fluent-emoji-flat/chequered-flag';
import moon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import game from '@iconify-icons/fluent-emoji-flat/game-die';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import padlock from '@iconify-icons/fluent-emoji-flat/locked';
import magnifier from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import pancakes from '@iconify-icons/fluent-emoji-flat/pancakes';
import party from '@iconify-icons/fluent-emoji-flat/party-popper';
import playground from '@iconify-icons/fluent-emoji-flat/playground-slide';
import film from '@iconify-icons/fluent-emoji-flat/popcorn';
import ball from '@iconify-icons/fluent-emoji-flat/soccer-ball';
import iceCream from '@iconify-icons/fluent-emoji-flat/soft-ice-cream';
import star from '@iconify-icons/fluent-emoji-flat/star';
import sun from '@iconify-icons/fluent-emoji-flat/sun';
import toy from '@iconify-icons/fluent-emoji-flat/teddy-bear';
import camping from '@iconify-icons/fluent-emoji-flat/tent';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import gift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import heart from '@iconify-icons/fluent-emoji-flat/yellow-heart';

import type { RewardPicture } from '@/domain/catalog';
import type { RoutineKind } from '@/domain/types';

import type { Drawing } from './Art';

export const PICTURES = {
  alarmClock,
  bandage,
  bell,
  chart,
  flag,
  gift,
  heart,
  hourglass,
  magnifier,
  padlock,
  party,
  star,
  trophy,
};

export const KIND_PICTURES: Record<RoutineKind, Drawing> = { morning: sun, evening: moon, other: balloon };

export const REWARD_DRAWINGS: Record<RewardPicture, Drawing> = {
  gift,
  bicycle,
  iceCream,
  film,
  playground,
  book,
  toy,
  game,
  pancakes,
  ball,
  painting,
  camping,
};

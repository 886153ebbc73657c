import type { Clock } from '@/device/clock';

import { returnToApp, usePhone } from './phone';

export const previewClock: Clock = {
  now: () => Date.now() + usePhone.getState().clockOffset,
  // A browser's Date follows the zone by itself.
  followZoneChange: () => Promise.resolve(),
};

export function moveClock(milliseconds: number): void {
  usePhone.setState(({ clockOffset }) => ({ clockOffset: clockOffset + milliseconds }));
  returnToApp();
}

export const setClock = (instant: number): void => moveClock(instant - previewClock.now());

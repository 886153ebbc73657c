import { MINUTE } from './calendar';
import { parseWholeNumber } from './input';
import type { Instant } from './types';

const UNLOCK_DURATION = 10 * MINUTE;

export interface Question {
  left: number;
  right: number;
}

const productOf = ({ left, right }: Question): number => left * right;

/** `random` gives a number from 0 up to 1. The answer always differs from that of the `previous` question. */
export function newQuestion(random: () => number, harder: boolean, previous?: Question): Question {
  const between = (min: number, max: number): number => min + Math.floor(random() * (max - min + 1));
  const question = { left: harder ? between(13, 29) : between(3, 9), right: between(3, 9) };
  const usable = productOf(question) >= 10 && (!previous || productOf(question) !== productOf(previous));
  return usable ? question : newQuestion(random, harder, previous);
}

export const isRightAnswer = (question: Question, typed: string): boolean =>
  parseWholeNumber(typed) === productOf(question);

export const unlockEnd = (lastTouch: Instant): Instant => lastTouch + UNLOCK_DURATION;

/** An end further ahead than a fresh unlock's comes from a clock that was set back, and is void. */
export const unlockHolds = (until: Instant | null, now: Instant): boolean =>
  until !== null && now < until && until <= unlockEnd(now);

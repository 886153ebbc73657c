import { sortedBy } from './lists';
import type { Problem } from './types';

export const TEXT_RULES = {
  childName: { required: true, max: 20 },
  name: { required: true, max: 40 },
  spokenLabel: { required: false, max: 120 },
} as const;

export const NUMBER_RULES = {
  minutes: { code: 'wholeMinutes', min: 1, max: 60 },
  starCost: { code: 'wholeStars', min: 1, max: 999 },
} as const;

export const STAR_VALUES = [0, 1, 2, 3, 4, 5];

type TextRule = (typeof TEXT_RULES)[keyof typeof TEXT_RULES];
type NumberRule = (typeof NUMBER_RULES)[keyof typeof NUMBER_RULES];
export type InputRule = TextRule | NumberRule;

/** Pasted text brings zero-width spaces and direction marks. Joiners stay: emoji and some scripts need them. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Half an emoji is not valid UTF-8, and would come back from SQLite as a longer text. */
const SURROGATE_PAIR_OR_HALF = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

export const cleanText = (typed: string): string =>
  typed
    .replace(SURROGATE_PAIR_OR_HALF, '$1')
    .replace(INVISIBLE, '')
    .replace(/[\s\x00-\x1f]+/g, ' ')
    .trim()
    .normalize('NFC');

/** For matching a search whatever its case and accents. */
export const foldText = (typed: string): string =>
  cleanText(typed)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Shorter words, such as "the" and "los", say too little. */
const TELLING_WORD = 4;

/** The option whose name shares most with what was typed: "Dress" finds "Get dressed". */
export function closestByName<Option>(
  typed: string,
  options: readonly Option[],
  nameOf: (option: Option) => string,
): Option | undefined {
  const wordsOf = (text: string): string[] =>
    foldText(text)
      .split(' ')
      .filter((word) => word.length >= TELLING_WORD);
  const typedWords = wordsOf(typed);
  const scored = options.map((option) => {
    const words = wordsOf(nameOf(option));
    const shared = words.filter((word) =>
      typedWords.some((other) => word.startsWith(other) || other.startsWith(word)),
    );
    return { option, score: shared.length === 0 ? 0 : shared.length + shared.length / words.length };
  });
  return sortedBy(scored, ({ score }) => -score).find(({ score }) => score > 0)?.option;
}

const isDigit = (codePoint: number): boolean => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode lays out the digits of every script as a row from zero to nine. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (isDigit(zero - 1)) zero -= 1;
  return String((codePoint - zero) % 10);
}

/** NaN for anything but digits, of any script. */
export function parseWholeNumber(typed: string): number {
  const digits = cleanText(typed).replace(/\p{Nd}/gu, toAsciiDigit);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function checkInput(typed: string, rule: InputRule): Problem | null {
  if ('code' in rule) {
    const value = parseWholeNumber(typed);
    return value >= rule.min && value <= rule.max ? null : rule;
  }
  const length = [...cleanText(typed)].length;
  if (length > rule.max) return { code: 'textTooLong', max: rule.max, actual: length };
  return rule.required && length === 0 ? { code: 'nameMissing' } : null;
}

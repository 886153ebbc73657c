import { isRightAnswer, newQuestion, unlockEnd, unlockHolds } from '@/domain/gate';
import { at } from '@/test/support/testDevice';

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const productOf = ({ left, right }) => left * right;

/** What the gate asks over two thousand wrong answers in a row, the same on every run. */
function questions(harder) {
  let seed = 1;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const asked = [];
  while (asked.length < 2000) asked.push(newQuestion(random, harder, asked.at(-1)));
  return asked;
}

describe.each([
  ['ordinary', false, range(3, 9)],
  ['harder', true, range(13, 29)],
])('the gate’s %s questions', (_, harder, leftFactors) => {
  const asked = questions(harder);

  it('use all of their factors and no others', () => {
    expect(new Set(asked.map(({ left }) => left))).toEqual(new Set(leftFactors));
    expect(new Set(asked.map(({ right }) => right))).toEqual(new Set(range(3, 9)));
  });

  it('never have a one-digit answer', () => {
    expect(asked.filter((question) => productOf(question) < 10)).toEqual([]);
  });

  it('never have the same answer twice in a row', () => {
    expect(asked.map(productOf).filter((product, index, all) => product === all[index - 1])).toEqual([]);
  });
});

describe('7 × 8', () => {
  it.each(['56', ' 56 ', '٥٦'])('is answered by "%s"', (typed) => {
    expect(isRightAnswer({ left: 7, right: 8 }, typed)).toBe(true);
  });

  it.each(['54', '', '5', '560', '56x', '7*8', '0x38'])('is not answered by "%s"', (typed) => {
    expect(isRightAnswer({ left: 7, right: 8 }, typed)).toBe(false);
  });
});

describe('an unlock', () => {
  it('lasts until ten minutes after the last touch', () => {
    const until = unlockEnd(at('21:38'));
    expect(unlockHolds(until, at('21:38'))).toBe(true);
    expect(unlockHolds(until, at('21:47:59.999'))).toBe(true);
    expect(unlockHolds(until, at('21:48'))).toBe(false);
  });

  it('is void when its end is more than ten minutes ahead, or missing', () => {
    expect(unlockHolds(at('21:48'), at('21:37:59.999'))).toBe(false);
    expect(unlockHolds(null, at('21:38'))).toBe(false);
  });
});

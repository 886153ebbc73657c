import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

import { childPalette, parentPalette } from '@/constants/themes';
import { GRADIENT_KEYS, THEME_KEYS } from '@/domain/catalog';

extend([a11y]);

function over(top: string, ground: string) {
  const [{ a, ...above }, below] = [colord(top).toRgb(), colord(ground).toRgb()];
  const channel = (name) => above[name] * a + below[name] * (1 - a);
  return colord({ r: channel('r'), g: channel('g'), b: channel('b') }).toHex();
}

/** Each text colour on each ground that it can meet, along the whole gradient. */
function pairings(palette) {
  const [from, to] = palette.gradient;
  const bare = [from, over(`${to}80`, from), to];
  const grounds = bare.flatMap((ground) => [ground, over(palette.tint, ground), over(palette.card, ground)]);
  return [
    ...['text', 'muted', 'accent', 'danger'].flatMap((tone) => grounds.map((ground) => [tone, ground])),
    ...bare.map((ground) => ['overtime', ground]),
    ...[palette.accent, palette.success, palette.text].map((ground) => ['onAccent', ground]),
  ];
}

const tooFaint = (palette) =>
  pairings(palette)
    .map(([tone, ground]) => ({
      tone,
      ground,
      contrast: colord(over(palette[tone], ground)).contrast(ground),
    }))
    .filter(({ contrast }) => contrast < 4.5);

describe.each([
  ['day', false],
  ['night', true],
])('by %s', (_, night) => {
  it('parent screens keep a contrast of 4.5', () => {
    expect(tooFaint(parentPalette(night))).toEqual([]);
  });

  describe.each(THEME_KEYS)('the %s theme', (theme) => {
    const palettes = GRADIENT_KEYS.map((_, gradientId) =>
      childPalette({ themeId: THEME_KEYS.indexOf(theme), gradientId }, night),
    );

    it('keeps a contrast of 4.5 on every gradient', () => {
      expect(palettes.flatMap(tooFaint)).toEqual([]);
    });

    it('cannot be mistaken for the orange of overtime', () => {
      const [{ accent, overtimeFill }] = palettes;
      const apart = Math.abs(colord(accent).hue() - colord(overtimeFill).hue());
      expect(Math.min(apart, 360 - apart)).toBeGreaterThan(45);
    });
  });
});

import type { Drawing } from '@/components/art/Art';

/** Mid tones that show by day and by night, and sit well beside Fluent Emoji. */
export const INK = {
  red: '#F8514F',
  darkRed: '#D22F4B',
  orange: '#FF822D',
  amber: '#FFB02E',
  yellow: '#FCD53F',
  cream: '#FFE9B8',
  lime: '#86D72F',
  green: '#44A83B',
  mint: '#9BE8DF',
  teal: '#14BDB4',
  darkTeal: '#0C9494',
  sky: '#AEDDFF',
  water: '#26C9FC',
  blue: '#3D8BFD',
  darkBlue: '#3468DE',
  lilac: '#D5C2FF',
  purple: '#9A6FE8',
  pink: '#FF6DC6',
  blush: '#FFB8E0',
  wood: '#D3883E',
  paleWood: '#F3AD61',
  brown: '#9C5B34',
  steel: '#94A3C7',
  mist: '#DCE4F5',
  white: '#FFFFFF',
  black: '#212121',
};

export function draw(...shapes: string[]): Drawing {
  return { body: shapes.join('') };
}

export function fill(colour: string, path: string): string {
  return `<path fill="${colour}" d="${path}"/>`;
}

export function line(colour: string, width: number, path: string, cap: 'round' | 'butt' = 'round'): string {
  return `<path fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="${cap}" stroke-linejoin="round" d="${path}"/>`;
}

export function box(
  colour: string,
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  return `<rect fill="${colour}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;
}

export function oval(colour: string, x: number, y: number, across: number, down = across): string {
  return `<ellipse fill="${colour}" cx="${x}" cy="${y}" rx="${across}" ry="${down}"/>`;
}

/** Dots at "x y, x y, …" as one path, since every element is a native view. */
export function dots(colour: string, width: number, places: string): string {
  return line(
    colour,
    width,
    places
      .split(', ')
      .map((place) => `M${place}h.01`)
      .join(''),
  );
}

/** Gives a pale shape an edge, so that it shows on white. */
export function edged(shape: string, colour = INK.steel, width = 0.5): string {
  return shape.replace('/>', ` stroke="${colour}" stroke-width="${width}" stroke-linejoin="round"/>`);
}

export function faint(shape: string, opacity: number): string {
  return shape.replace('/>', ` fill-opacity="${opacity}"/>`);
}

import { box, dots, draw, edged, fill, INK, line, oval } from './pen';

export const headboard = draw(
  fill(INK.mint, 'M4 9q12-9 24 0v18H4z'),
  line(INK.teal, 2.2, 'M4 6.5V30M28 6.5V30'),
  dots(INK.teal, 3.4, '4 6, 28 6'),
  edged(box(INK.white, 4, 18, 24, 9, 1.5), INK.steel, 0.3),
);

export const pillow = draw(
  edged(fill(INK.white, 'M2 8q14-3 28 0-1.5 8 0 16-14 3-28 0 1.5-8 0-16z'), INK.steel, 0.9),
);

export const quilt = draw(
  fill(INK.blue, 'M3 10h26l2 11q0 2-2 2H3q-2 0-2-2z'),
  box(INK.sky, 2, 9, 28, 3.6, 1.7),
  dots(INK.yellow, 1.7, '6 15.5, 12.6 15.5, 19.4 15.5, 26 15.5, 9 20, 16 20, 23 20'),
);

export const bedSide = draw(
  edged(box(INK.white, 2.5, 15.5, 27, 5, 1.5), INK.steel, 0.4),
  box(INK.paleWood, 2, 20, 28, 3, 0),
  line(INK.wood, 2.2, 'M2.2 9v16.5M29.8 14v11.5'),
);

/** Tucked in at the middle of the canvas, so that it stretches to the left. */
export const blanket = draw(
  box(INK.teal, 1, 12.5, 15, 7, 1.4),
  box(INK.mint, 0.5, 12.2, 3, 7.6, 1.2),
  dots(INK.yellow, 1.2, '6 14.5, 10 14.5, 14 14.5, 8 17.5, 12 17.5'),
);

export const lamp = draw(
  line(INK.wood, 1.6, 'M16 12v17'),
  line(INK.wood, 2, 'M12 30h8'),
  edged(fill(INK.steel, 'M12 2.5h8l3.5 9.5h-15z'), INK.steel, 1),
);

export const lampLight = draw(
  line(INK.yellow, 1, 'M12.5 16.5l-1.2 3M19.5 16.5l1.2 3M22.5 15l2.2 2.2M23.5 6l2-1M8.5 6l-2-1'),
  oval(INK.cream, 16, 12.8, 2.3),
  edged(fill(INK.yellow, 'M12 2.5h8l3.5 9.5h-15z'), INK.yellow, 1.2),
);

export const pullCord = draw(line(INK.steel, 1.4, 'M16 1v26'), oval(INK.red, 16, 28, 3));

export const openBook = draw(
  fill(INK.darkRed, 'M1 9h30v16.5H18q-2 1.5-4 0H1z'),
  fill(INK.white, 'M2.5 7.5q8-2 13.5 1 5.5-3 13.5-1v16q-8-1.5-13.5 1-5.5-2.5-13.5-1z'),
  line(INK.steel, 0.5, 'M2.5 9V7.5q8-2 13.5 1 5.5-3 13.5-1V9M16 8.5v16'),
  fill(INK.purple, 'M5 20.5V13h2.4v2.5h3.2V13H13v7.5h-2.8v-2a1.2 1.2 0 0 0-2.4 0v2z'),
  fill(INK.pink, 'M4.4 13l1.8-3.6L8 13zM10 13l1.8-3.6 1.8 3.6z'),
  line(INK.steel, 0.9, 'M19 12h7.5M19 15.5h7.5M19 19h5'),
);

/** Bound at the middle of the canvas, so that mirroring turns it. */
export const page = draw(
  edged(fill(INK.white, 'M16 8.5q5.5-3 13.5-1v16q-8-1.5-13.5 1z')),
  oval(INK.amber, 25.5, 11.5, 2),
  fill(INK.lime, 'M18 21q2-8 5.5-3.5 2.5-3 4.2 3-5-.8-9.7.5z'),
);

export const snore = draw(line(INK.water, 5, 'M7 6h18L7 26h18'));
export const ringing = draw(line(INK.amber, 1.6, 'M5 6Q2 8 1.5 12M27 6q3 2 3.5 6'));

export const moonCradle = draw(
  edged(fill(INK.yellow, 'M2.5 12C4 26 26 27 29.5 14 32 36-.5 36 2.5 12z'), INK.yellow, 1),
  dots('#F9C23C', 2.4, '7 24, 16 28, 24 26'),
);

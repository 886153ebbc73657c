import { onBrow } from './looks';
import { box, dots, draw, edged, fill, INK, line, oval } from './pen';

export const shirt = draw(
  edged(fill(INK.lime, 'M11 7q5 4 10 0l9 4-2.5 6-4-1.5V26h-15V15.5l-4 1.5L2 11z'), INK.lime, 1),
  line(INK.green, 1.4, 'M11 7q5 4 10 0M2 11l2.5 6M30 11l-2.5 6'),
  edged(
    fill(INK.white, 'M16 14l1.2 2.6 2.8.3-2.1 1.9.6 2.8-2.5-1.4-2.5 1.4.6-2.8-2.1-1.9 2.8-.3z'),
    INK.white,
    0.8,
  ),
);

const TROUSERS = 'M5 6h22l1.5 19h-11L16 15l-1.5 10h-11z';

export const trousers = draw(fill(INK.blue, TROUSERS), line(INK.sky, 2.6, 'M4.4 25h9.2M18.4 25h9.2'));

export const hanger = draw(
  line(INK.steel, 1.8, 'M16 15v-3a3.5 3.5 0 1 0-3.5-3.5'),
  line(INK.wood, 2.4, 'M16 15L2.5 24h27z'),
);

export const sock = draw(
  fill(INK.pink, 'M8 3h12v14l6.5 3a5 5 0 0 1-3.5 9.4l-11-3.5Q8 24.5 8 20z'),
  line(INK.white, 2, 'M8 9.5h12M8 14h12', 'butt'),
  fill(INK.yellow, 'M8 18.5q6 .5 5.5 7.9Q7.6 25 8 18.5zM26 19.8a5.050 5.050 0 0 1-3.6 9.4q-1.4-6 3.6-9.4z'),
  box(INK.yellow, 7.3, 2, 13.4, 4.4, 1.4),
);

export const shoe = draw(
  fill(INK.red, 'M2.5 22V10.5q0-2 2-1.5 4 2.5 7.5-1 1.5-1.2 2.5.5 3 5.5 9 7 6.5 1.5 6.5 6.5z'),
  edged(fill(INK.white, 'M22.5 22q0-4.5 2.5-6 5 1.6 5 6z')),
  edged(box(INK.white, 1.5, 21, 29.5, 4, 2)),
  line(INK.white, 1.3, 'M15 11.5l-2.4 2M17.5 14l-2.2 2.2M20.5 15.6l-1.8 2.2'),
  oval(INK.yellow, 7.5, 16, 2.2),
);

export const hood = draw(oval(INK.red, 16, 16, 15.5, 14.5), oval(INK.cream, 16, 16.5, 13, 12));

/** The right half. Its side seam is the middle of the canvas, so it closes like a door. */
export const coatFront = draw(
  fill(INK.red, 'M4 5l8-3q4 1 4 6l2 20q0 2-2 2H4z'),
  box(INK.darkRed, 8.5, 19, 6, 5.5, 1.4),
  line(INK.cream, 2.4, 'M5 29.5h12'),
);

export const coatBack = draw(
  line(INK.red, 5, 'M10.5 9.5L4.5 17M21.5 9.5l6 7.5'),
  line(INK.cream, 1.6, 'M2 17l3.6 2.8M30 17l-3.6 2.8'),
  fill(INK.darkRed, 'M10 6h12l2 19H8z'),
);

export const zip = draw(line(INK.yellow, 1.6, 'M16 16V1.5'));
export const zipPull = draw(edged(box(INK.yellow, 9, 5, 14, 22, 6), INK.wood, 3));

export const pyjamaTop = draw(
  line(INK.purple, 5, 'M11 10.5L4.5 17M21 10.5l6.5 6.5'),
  box(INK.purple, 8.5, 7.5, 15, 15.5, 2),
  line(
    INK.lilac,
    1,
    'M10.6 12v10M13.2 12v10M18.8 12v10M21.4 12v10M4 15l2.6 2.6M6 13l2 2M28 15l-2.6 2.6M26 13l-2 2',
  ),
  fill(INK.white, 'M11 7.5l5 2 5-2-2 4.5-3-2.4-3 2.4z'),
  dots(INK.yellow, 1.6, '16 13.5, 16 17, 16 20.5'),
);

export const pyjamaTrousers = draw(
  fill(INK.purple, TROUSERS),
  line(INK.lilac, 1.7, 'M8 7l-1 17M12.5 7l-1 17M24 7l1 17M19.5 7l1 17'),
);

export const nightcap = onBrow(
  fill(INK.purple, 'M4 22Q6 6 17 6q9 0 12 12l-2.5 1q-2-4-4.5-5l2 8z'),
  dots(INK.yellow, 1.8, '11 14, 17 10, 17 16, 23 11'),
  line(INK.lilac, 4, 'M4.5 23q9.5-3 19 0'),
  oval(INK.yellow, 28.4, 20, 3),
);

export const washingMachine = draw(
  edged(box(INK.white, 3.5, 1.5, 25, 29, 3), INK.steel, 0.7),
  line(INK.steel, 0.7, 'M3.5 7.5h25M7 4.6h5'),
  dots(INK.teal, 2.4, '21 4.6, 25 4.6'),
  edged(oval(INK.water, 16, 19, 8.4), INK.steel, 2),
);

export const snowflake = draw(
  line(INK.water, 2.4, 'M16 2v28M4 9l24 14M28 9L4 23M12 4l4 4 4-4M12 28l4-4 4 4'),
);

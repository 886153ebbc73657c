import { onBrow } from './looks';
import { box, dots, draw, edged, faint, fill, INK, line, oval } from './pen';

export const bubble = draw(
  edged(faint(oval(INK.sky, 16, 16, 13), 0.85), INK.water, 2.4),
  line(INK.white, 3, 'M9 15q1-5 6-6'),
);

export const drop = draw(fill(INK.water, 'M16 2q10 13 10 18a10 10 0 0 1-20 0q0-5 10-18z'));

export const foam = draw(
  edged(
    fill(
      INK.white,
      'M6 23a4.5 4.5 0 0 1-.5-9 5.5 5.5 0 0 1 9-3.5 5 5 0 0 1 9.5 2 5.2 5.2 0 1 1 1 10.3 6 6 0 0 1-9 .7 7 7 0 0 1-10-.5z',
    ),
    '#8CCBF7',
    0.9,
  ),
  dots(INK.sky, 2.2, '10 17, 19 14, 23 19'),
);

export const toiletBowl = draw(
  edged(
    fill(INK.white, 'M22.5 4H30v12q0 2-2 2h-5.5zM5 18h24c0 4-3 6-5.5 7l1 5.5h-13L13 25.5C8 24.5 5 22 5 18z'),
    INK.steel,
    0.8,
  ),
  fill(INK.sky, 'M13.5 25.7q6 .8 9.6-.5l.9 4.9H12z'),
  line(INK.teal, 2.8, 'M5 17.5h19M22 4h8.5'),
  line(INK.steel, 1.2, 'M25.5 8.5h2.4'),
);

export const basin = draw(
  edged(box(INK.mist, 13, 16, 6, 5.5, 0.6)),
  edged(fill(INK.white, 'M2.5 13h27q-2 5-13.5 5T2.5 13z')),
  edged(oval(INK.water, 16, 13, 13.5, 1.8), INK.teal, 1),
);

export const tap = draw(
  line(INK.steel, 6, 'M28 15H15q-6 0-6 6', 'butt'),
  line(INK.steel, 2.8, 'M29 10v10M20 14V7M6 21.5h6'),
  line(INK.blue, 3.4, 'M15.5 6h9'),
  line(INK.mist, 1.2, 'M10 15.5q2-2 5-2h10'),
);

export const stream = draw(line(INK.water, 6, 'M16 3v26'), line(INK.white, 1, 'M15 5v5m2 4v5m-2 4v4'));

export const flannel = draw(
  fill(INK.pink, 'M5 4q11 2 22 0 2 0 1.5 2-2 10 0 20 0 2-2 2-10-2-21 0-2 0-2-2 2-10 0-20Q3 4 5 4z'),
  line(INK.white, 1.6, 'M7 9q9 1.5 18 0M7 23q9-1.5 18 0'),
);

export const mud = draw(dots(INK.brown, 11, '13 15, 18 18'), dots(INK.brown, 5, '26 8, 7 27'));

export const toothbrush = draw(
  box(INK.water, 1.5, 10.4, 9.4, 5, 1),
  line(INK.white, 0.9, 'M3.8 11.4v4m2.4-4v4m2.4-4v4'),
  line(INK.red, 2.8, 'M2.4 16H16'),
  line(INK.red, 4.2, 'M15 16h14.5'),
);

export const toothpaste = draw(
  edged(fill(INK.white, 'M12 9h8l3 20H9z')),
  fill(INK.teal, 'M11.1 14h9.8l1.5 10H9.6zM8.5 28h15v2.5h-15z'),
  box(INK.red, 13, 4.5, 6, 4.5, 1),
  fill(INK.white, 'M16 16.6q3-1.8 3 1.2l-1 4.4h-1l-1-2.4-1 2.4h-1l-1-4.4q0-3 3-1.2z'),
);

export const comb = draw(
  line(INK.purple, 3.6, 'M3 13h26'),
  line(INK.purple, 1.4, 'M2 13v7.5M5 13v7.5M8 13v7.5M11 13v7.5M14 13v7.5M17 13v7.5M20 13v7.5'),
  line(INK.lilac, 0.9, 'M4 12.6h14'),
);

const HAIR = '#86401C';

export const messyHair = onBrow(
  edged(fill(HAIR, 'M7 25l-5-9 7 2-2-10 7 6 3-8.5 3 8.5 7-6-2 10 5-1-5 8-4-2-4 4-4-4z'), INK.paleWood, 0.7),
);

export const neatHair = onBrow(
  fill(HAIR, 'M3 25q0-14 14-14 12 0 12 14-5 0-8-5-6 7-18 5z'),
  line(INK.paleWood, 0.9, 'M19 14q-7 1-11 7M19 17q-2 3-6 4.5M23 15q2.5 2 3 6'),
);

export const handMirror = draw(
  line(INK.pink, 3.4, 'M16 20v9.5'),
  edged(oval(INK.sky, 16, 11, 7.5, 9), INK.pink, 2.2),
  line(INK.white, 1.2, 'M12.5 10l4-4m-3 8l6-6'),
);

export const tub = draw(
  line(INK.amber, 2, 'M8.5 20l-1.2 2.6M23.5 20l1.2 2.6'),
  fill(INK.blue, 'M2.5 11h27q0 10.5-8 10.5h-11q-8 0-8-10.5z'),
  edged(box(INK.white, 1, 9.6, 30, 2.6, 1.3), INK.steel, 0.4),
  line(INK.sky, 0.9, 'M5.5 14.5q.6 3.5 3.5 4.4'),
);

export const duck = draw(
  line('#FF6723', 3.4, 'M3 12.5h5'),
  edged(fill(INK.yellow, 'M9 17a7 7 0 1 1 9-.5q7 2 11.5-3Q31 28 17 28 3 28 9 17z'), INK.amber, 1),
  line(INK.amber, 1.4, 'M15 21q4 4 8 0'),
  oval(INK.black, 11, 10, 1.3),
);

export const showerPipe = draw(
  line(INK.steel, 1.4, 'M28 29V5q0-3.5-3.5-3.5H18q-3 0-3 2'),
  fill(INK.steel, 'M10 6.5q.5-4 5-4t5 4z'),
  line(INK.blue, 1.2, 'M9.8 6.6h10.4'),
  dots(INK.red, 2.8, '28 19'),
  oval(INK.water, 16, 29.6, 13, 1.7),
);

export const spray = draw(line(INK.water, 1.3, 'M8 13l-1.4 3M12 15l-.7 3M16 13v3M20 15l.7 3M24 13l1.4 3'));

export const towel = draw(
  fill(INK.pink, 'M1 8q15 4 30 0v13q-15 5-30 0z'),
  line(INK.white, 1, 'M3.5 8.6v13.2M5.5 9v13.3M28.5 8.6v13.2M26.5 9v13.3', 'butt'),
);

export const towelWrap = draw(
  edged(fill(INK.blush, 'M5.5 7h21l1.5 19H4z'), INK.pink, 1),
  line(INK.white, 1.5, 'M5 20h22M4.8 23h22.4', 'butt'),
  line(INK.pink, 1, 'M22 7q-1 10-6 19'),
  line(INK.pink, 3, 'M6 7h20'),
);

export const mat = draw(oval(INK.teal, 16, 16, 15, 2.6));

export const sunCreamBottle = draw(
  box(INK.blue, 12, 1.5, 8, 6, 1.4),
  edged(box(INK.yellow, 7.5, 6.5, 17, 24, 4.5), INK.wood, 0.7),
  oval(INK.white, 16, 18.5, 7.2),
  line(INK.orange, 1.2, 'M16 13v11M10.5 18.5h11M12 14.5l8 8m0-8l-8 8'),
  edged(oval(INK.orange, 16, 18.5, 3.4), INK.white, 1),
);

export const creamDab = draw(
  edged(fill(INK.white, 'M5 21q-3-8 7-9 5-1 6-6 11 6 10 14-1 6-12 6-9 0-11-5z'), INK.steel, 1.4),
);

export const toiletPaper = draw(
  edged(fill(INK.white, 'M9 4h15a5 8 0 0 1 0 16h-5v10l-4-2-4 2-3.5-2L4 30V12q0-8 5-8z'), INK.steel, 1.5),
  edged(oval(INK.mist, 24, 12, 5, 8), INK.steel, 1.5),
  oval(INK.brown, 24, 12, 1.8, 3.2),
  dots(INK.steel, 1.4, '8 20, 11.5 20, 15 20'),
);

import { box, dots, draw, edged, faint, fill, INK, line, oval } from './pen';

export const table = draw(
  line(INK.wood, 2, 'M5.5 16v3.4M26.5 16v3.4'),
  box(INK.paleWood, 1, 14.6, 30, 2.4, 1.2),
);

export const tablecloth = draw(
  line(INK.wood, 2, 'M5 21v3M27 21v3'),
  edged(fill(INK.teal, 'M4 9h24l3 12H1z'), INK.teal, 1),
  box(INK.darkTeal, 0.5, 20.8, 31, 2, 0.8),
);

export const cerealBowl = draw(
  edged(oval(INK.white, 16, 13, 13.5, 3.6)),
  dots(INK.amber, 3.6, '7 12, 11.5 10, 16 12, 20 9.8, 25 12'),
  dots(INK.brown, 1.1, '7 12, 11.5 10, 16 12, 20 9.8, 25 12'),
  fill(INK.red, 'M2 13q14 4 28 0 0 9-8 12v2H10v-2q-8-3-8-12z'),
  dots(INK.white, 2.2, '8 19, 13.3 20.5, 18.7 20.5, 24 19'),
);

export const milk = draw(
  edged(fill(INK.white, 'M8.5 11l3-6h9l3 6v19.5h-15z'), INK.steel, 0.7),
  fill(
    INK.water,
    'M11 2h10v3l3 6H8l3-6zM8.2 26h15.6v4.8H8.2zM16 13.5q3.4 4.5 3.4 6.5a3.4 3.4 0 0 1-6.8 0q0-2 3.4-6.5z',
  ),
);

const SPOON = line(INK.steel, 2.4, 'M10 16h19') + oval(INK.steel, 7.5, 16, 6.5, 4);

export const cerealSpoon = draw(
  SPOON,
  oval(INK.white, 7.5, 15, 5, 2.4),
  dots(INK.amber, 4, '5.5 13.6, 9.8 13.6'),
);
export const syrupSpoon = draw(SPOON, oval(INK.pink, 7.5, 15, 5.3, 2.7));

export const fork = draw(
  line(INK.steel, 2.8, 'M12 16h17'),
  line(INK.steel, 1.7, 'M2 12.4h6a3.6 3.6 0 0 1 0 7.2H2M2 16h10'),
);

export const tableFork = draw(
  line(INK.white, 1.9, 'M12 2v6a4 4 0 0 0 8 0V2M16 2v16'),
  line(INK.yellow, 4, 'M16 18v11'),
);
export const tableKnife = draw(fill(INK.white, 'M14 1q7 3 6 17h-6z'), line(INK.yellow, 4, 'M16 18v11'));

export const plate = draw(
  edged(oval(INK.white, 16, 16, 15, 12)),
  edged(oval(INK.white, 16, 16, 10, 7.6), INK.sky, 1.2),
);

export const spaghetti = draw(
  fill(INK.yellow, 'M5 20q1-10 11-10t11 10z'),
  line(INK.amber, 0.8, 'M7.5 19q1-5 5-6M11 19q1-4 5-4t5 4M24.5 19q-1-5-5-6M14 19q2-3 4 0'),
  fill(INK.red, 'M9.5 12q6.5-6 13 0-1 3-3.5 1.6-3 3-5.5 0-3 1.4-4-1.6z'),
  dots(INK.brown, 4, '13.5 9.6, 18.5 9.8'),
  edged(fill(INK.white, 'M1 19.5h30q-2 4-7 4H8q-5 0-7-4z')),
);

export const glass = draw(edged(faint(fill(INK.white, 'M7 4h18l-1.5 25h-15z'), 0.9), INK.steel, 1));
/** Stands on the middle of the canvas, so that it drains downwards. */
export const water = draw(fill(INK.water, 'M10 2h12l-.3 14H10.3z'), line(INK.white, 0.9, 'M12.5 5v8'));
export const straw = draw(line(INK.red, 2, 'M4 6l15-2q3-.4 3.4 3L26 27'));

export const medicineBottle = draw(
  fill(INK.pink, 'M12 6h8v3q5 1 5 5v14q0 3-3 3H10q-3 0-3-3V14q0-4 5-5z'),
  edged(box(INK.white, 10.5, 1.5, 11, 5, 1.2)),
  box(INK.white, 9.5, 14, 13, 13, 2),
  line(INK.green, 3, 'M16 16v9M11.5 20.5h9', 'butt'),
);

export const lunchBoxBase = draw(
  box(INK.teal, 2, 10, 28, 12, 3),
  box(INK.darkTeal, 1, 9.5, 30, 2.6, 1.3),
  box(INK.yellow, 13.5, 10.5, 5, 4.5, 1.2),
);

/** Hinged on the middle of the canvas. */
export const lunchBoxLid = draw(
  line(INK.amber, 1.5, 'M12 4V1.2h8V4'),
  edged(box(INK.mint, 3, 4, 26, 12, 2.5), INK.teal, 1.5),
);

export const fishBowl = draw(
  edged(faint(fill(INK.sky, 'M8 5h16a14 14 0 0 1-1 24.5H9A14 14 0 0 1 8 5z'), 0.5), INK.water, 0.8),
  fill('#7FDBFF', 'M3.2 12q3.2-1.6 6.4 0t6.4 0 6.4 0 6.4 0A13.4 13.4 0 0 1 23 29H9a13.4 13.4 0 0 1-5.8-17z'),
  line(INK.green, 1.3, 'M23 28q-2-3 0-5t1-4'),
  dots(INK.purple, 2.8, '10 27.8, 13 28, 16 27.7, 19 28, 22 27.8'),
  line(INK.water, 1.8, 'M7 5h18'),
);

export const goldfish = draw(
  fill('#FF6723', 'M20 16l10-8q-2 8 0 16zM10 9q5-6 9 2z'),
  oval(INK.orange, 13, 16, 11, 8),
  oval(INK.white, 8, 14, 2.8),
  oval(INK.black, 7.6, 14, 1.5),
);

export const fishFood = draw(
  box(INK.yellow, 8, 6, 16, 22, 2.5),
  box(INK.red, 7, 3, 18, 5.5, 1.5),
  fill(INK.darkBlue, 'M10 18q4-6 9-1l3-2.5v7L19 19q-5 5-9-1z'),
);

export const flakes = draw(dots(INK.wood, 6, '9 8, 22 13, 13 23'));

export const steam = draw(line(INK.steel, 2.6, 'M11 28q-5-6 0-12t0-12M22 28q-5-6 0-12t0-12'));

export const dinnerTable = draw(
  line(INK.wood, 2, 'M5.5 18v2M26.5 18v2'),
  box(INK.purple, 1, 13, 30, 5.6, 1),
  line(INK.lilac, 1.2, 'M1 15.8h30M6 13v5.6m5 0V13m5 0v5.6m5 0V13m5 0v5.6', 'butt'),
);

export const meatball = draw(oval(INK.brown, 16, 16, 13), line(INK.yellow, 5, 'M5 12q12 10 23 2'));

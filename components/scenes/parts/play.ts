import { box, dots, draw, edged, fill, INK, line, oval } from './pen';

export const sparkle = draw(
  edged(fill('#F9C23C', 'M16 2q2 12 13 14-11 2-13 14-2-12-13-14 11-2 13-14z'), '#F9C23C', 2),
);

export const confetti = draw(
  line(INK.pink, 2.6, 'M5 7l2 3M23 25l3-2'),
  line(INK.water, 2.6, 'M24 5l-2 3M7 24l3 2'),
  dots(INK.lime, 3.4, '15 4, 28 15'),
  dots(INK.amber, 3.4, '15 17'),
);

export const ball = draw(
  oval(INK.yellow, 16, 16, 14),
  fill(INK.red, 'M16 2a14 14 0 0 0 0 28Q3 16 16 2z'),
  fill(INK.teal, 'M16 2a14 14 0 0 1 0 28q13-14 0-28z'),
);

export const toyBox = draw(
  box(INK.purple, 3, 9, 26, 17, 2.5),
  box('#B795F5', 1.5, 7.5, 29, 4, 1.5),
  fill(INK.yellow, 'M5.5 21.5l3.3-6 3.3 6z'),
  oval(INK.white, 16.3, 18.6, 3),
  box(INK.lime, 21, 15.8, 5.6, 5.6, 0.8),
);

export const brick = draw(box(INK.red, 2, 12, 28, 15, 2), line(INK.red, 7, 'M9.5 7v6M22.5 7v6', 'butt'));

export const worksheet = draw(
  edged(fill(INK.white, 'M4 8h24l3 16H1z')),
  line(INK.red, 1.3, 'M5.5 20l3-8 2.5 8M6.6 17.6h3.6'),
  line(INK.blue, 1.3, 'M14 12v8c5.5 0 5.5-4.4.5-4.4 4.3 0 4.3-3.6-.5-3.6'),
);

export const letterC = draw(line(INK.green, 4, 'M22 6C6-1 6 33 24 26'));

export const desk = draw(
  line(INK.wood, 2, 'M5 21v2.5M27 21v2.5'),
  edged(fill(INK.paleWood, 'M4 10h24l3 11H1z'), INK.paleWood, 1),
);

export const path = draw(
  box(INK.lime, 8, 10, 24, 9, 3),
  line(INK.cream, 4.4, 'M23 12q0 6.5-18 8.5'),
  dots(INK.pink, 1.5, '28 14, 30 16.5, 26 17'),
);

export const sand = draw(fill('#F6CF7D', 'M1 18q2-5 15-5t15 5q-15 3-30 0z'));
export const waves = draw(
  line(INK.water, 1.8, 'M3 16q2.2 2 4.3 0 2.2 2 4.4 0 2.1 2 4.3 0 2.2 2 4.3 0 2.2 2 4.4 0 2.1 2 4.3 0'),
);

export const swimRing = draw(
  line(INK.red, 6, 'M5 14q1 4 11 4t11-4'),
  line(INK.white, 3, 'M10 14.6l-1.4 5.7M22 14.6l1.4 5.7', 'butt'),
);

export const kite = draw(
  line(INK.pink, 0.8, 'M16 23q-3 3 0 5t1 3'),
  fill(INK.red, 'M16 1l9 8-9 15L7 9z'),
  fill(INK.yellow, 'M16 1l9 8H7l9 15z'),
);

/** Held at the middle of the canvas. */
export const kiteString = draw(line(INK.steel, 0.5, 'M16 16q6-4 9-14'));

export const hammock = draw(
  fill(INK.red, 'M1 10q15 11 30 0-4 12-15 12T1 10z'),
  line(INK.cream, 0.8, 'M4.5 14.6q11.5 7.4 23 0'),
);

export const hammockPosts = draw(
  line(INK.wood, 1.5, 'M2 12l2 16.5M30 12l-2 16.5'),
  line(INK.lime, 1.8, 'M3 29h26'),
);

export const clipboard = draw(
  box(INK.wood, 4.5, 3, 23, 28, 2.5),
  box(INK.white, 6.5, 5.5, 19, 23.5, 1),
  box(INK.steel, 11.5, 1.5, 9, 5, 1.5),
  dots(INK.mist, 4.8, '11 11.5, 11 18, 11 24.5'),
  line(INK.mist, 1.8, 'M16 11.5h6.5M16 18h6.5M16 24.5h6.5'),
);

export const tick = draw(oval(INK.green, 16, 16, 15), line(INK.white, 4, 'M9 16.5l5 5 9-10'));

export const thought = draw(
  edged(oval(INK.white, 18, 14, 12), INK.steel, 0.8),
  edged(oval(INK.white, 4, 26, 2.4), INK.steel, 0.8),
  line(INK.purple, 2.6, 'M14 10.5c0-5 8-5 8 0 0 3-4 2.5-4 5.5M18 21h.01'),
);

/** Hangs from the middle of the canvas. */
export const medal = draw(
  line(INK.red, 2, 'M12.5 16.5L16 22l3.5-5.5'),
  edged(oval(INK.yellow, 16, 25.5, 4.6), INK.amber, 1),
  fill(INK.wood, 'M16 22.4l.9 2 2.2.2-1.6 1.5.4 2.1-1.9-1.1-1.9 1.1.4-2.1-1.6-1.5 2.2-.2z'),
);

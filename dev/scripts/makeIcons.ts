// Draws the app's icons and splash picture into assets/images: `npm run icons`.
import { chromium } from '@playwright/test';

import { chromiumPath } from '@/test/support/chromium';

// Everything is drawn on a square of 1,000 units with its origin in the middle.
const fill = (colour: string): string =>
  `<rect x="-500" y="-500" width="1000" height="1000" fill="${colour}"/>`;
const scaled = (factor: number, art: string): string => `<g transform="scale(${factor})">${art}</g>`;

/** Ten corners, each rounded by a curve that starts and ends part of the way along its two edges. */
function starOutline(): string {
  const corner = (index: number): { x: number; y: number } => {
    const radius = index % 2 === 0 ? 378 : 198;
    return { x: radius * Math.sin((index * Math.PI) / 5), y: -radius * Math.cos((index * Math.PI) / 5) };
  };
  const curves = Array.from({ length: 10 }, (_, index) => {
    const { x, y } = corner(index);
    const rounding = index % 2 === 0 ? 0.52 : 0.14;
    const [from, to] = [corner(index - 1), corner(index + 1)].map(
      (next) => `${x + (next.x - x) * rounding} ${y + (next.y - y) * rounding}`,
    );
    return `${from} Q${x} ${y} ${to}`;
  });
  return `M${curves.join(' L')}Z`;
}

const star = (colour: string): string => `<path d="${starOutline()}" fill="${colour}"/>`;

const face = (colour: string): string => `
  <g fill="${colour}">
    <ellipse cx="-70" cy="-18" rx="24" ry="33"/>
    <ellipse cx="70" cy="-18" rx="24" ry="33"/>
  </g>
  <path d="M-48 54 Q0 108 48 54" fill="none" stroke="${colour}" stroke-width="24" stroke-linecap="round"/>`;

const colourStar = `
  <clipPath id="body">${star('white')}</clipPath>
  ${star('#FFB422')}
  <g clip-path="url(#body)"><g transform="translate(-8 -22) scale(1.02)">${star('#FFD63F')}</g></g>
  <g fill="#FF9F5A">
    <ellipse cx="-120" cy="44" rx="31" ry="21"/>
    <ellipse cx="120" cy="44" rx="31" ry="21"/>
  </g>
  ${face('#1B2559')}
  <g fill="white"><circle cx="-63" cy="-31" r="9"/><circle cx="77" cy="-31" r="9"/></g>`;

// Android tints these itself and keeps only the outline, so the face is cut out.
const stencilStar = `
  <mask id="face">${fill('white')}${face('black')}</mask>
  <g mask="url(#face)">${star('white')}</g>`;

const hopping = (hopper: string): string => `
  <g fill="none" stroke="white" stroke-linecap="round">
    <path d="M-160 372 Q-136 250 -52 170" stroke-width="40" stroke-dasharray="0 74"/>
    <path d="M-160 372 C-215 255 -320 215 -400 300" stroke-width="26" stroke-dasharray="0 56"/>
  </g>
  <g transform="translate(44 -62) rotate(22)">${hopper}</g>`;

// Android may crop a launcher icon to a circle 61% as wide as the picture.
const pictures = [
  { name: 'icon', pixels: 1024, art: fill('#2B4FCB') + hopping(colourStar) },
  { name: 'adaptive-icon', pixels: 432, art: scaled(0.58, hopping(colourStar)) },
  { name: 'monochrome-icon', pixels: 432, art: scaled(0.58, hopping(stencilStar)) },
  {
    name: 'notification-icon',
    pixels: 96,
    art: scaled(1.38, `<g transform="translate(0 22)">${stencilStar}</g>`),
  },
  { name: 'splash', pixels: 720, art: hopping(colourStar) },
];

async function drawPictures(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const { name, pixels, art } of pictures) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg viewBox="-500 -500 1000 1000" style="position: fixed; inset: 0">${art}</svg>`,
    );
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void drawPictures();

import { AxeBuilder } from '@axe-core/playwright';

import { enlargeText, layoutFaults } from './layout';
import { expect, test } from './starhop';
import { TOURS } from './tours';

const SMALL_PHONE = { width: 320, height: 568 };

const SETUPS = {
  'English on a phone': {},
  'Dutch on a small phone': { viewport: SMALL_PHONE, locale: 'nl-NL' },
  'Spanish on a small phone in dark mode': { viewport: SMALL_PHONE, locale: 'es-ES', colorScheme: 'dark' },
};

for (const [title, setup] of Object.entries(SETUPS)) {
  test.describe(title, () => {
    test.use(setup);

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`every screen of ${name} fits and is accessible`, async ({ app, page, locale }) => {
        await tour(app, async (state) => {
          await expect.poll(() => layoutFaults(page), state).toEqual([]);
          // Roles and labels are the same in every language.
          if (locale !== 'en-GB') return;
          await page.evaluate(() =>
            Promise.allSettled(document.getAnimations().map((fade) => fade.finished)),
          );
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
          expect
            .soft(
              grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              state,
            )
            .toEqual([]);
        });
      });
    }
  });
}

const SIZES = [
  SMALL_PHONE,
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
  { width: 1024, height: 768 },
];

for (const count of [1, 12, 240]) {
  test(`Done stays on screen with ${count} steps, long names and large text`, async ({ app, page }) => {
    const name = 'Put the swimming things in the sport bag';
    const items = Array.from({ length: count }, () => ({ name, minutes: 1, stars: 5 }));
    const routine = { name, kind: 'other', days: 127, startTime: '07:00', deadline: '12:00', items };
    await app.openWith([{ name: 'Maximiliana-Victoria', routines: [routine] }]);
    await enlargeText(page);

    for (const parts of [['start'], ['done', 'timer', 'lock']]) {
      for (const size of SIZES) {
        await page.setViewportSize(size);
        for (const part of parts)
          await expect(app.id(part)).toBeInViewport({ ratio: part === 'start' ? 0.5 : 0.99 });
        await expect.poll(() => layoutFaults(page)).toEqual([]);
      }
      if (parts.includes('start')) await app.start();
    }

    const [scene, done] = [await app.button(/^Hear it/).boundingBox(), await app.id('done').boundingBox()];
    expect(scene.x + scene.width).toBeLessThan(done.x);
  });
}

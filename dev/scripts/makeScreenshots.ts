import { chromium, type Page } from '@playwright/test';

import { chromiumPath } from '@/test/support/chromium';
import { servePreview } from '@/test/support/servePreview';

const PHONE = { width: 390, height: 844 };
const GAP = 20;
const MINUTE = 60_000;

/** A day of the sample family. Gives a picture of each screen that the README shows. */
async function photographDay(page: Page): Promise<Buffer[]> {
  const pictures: Buffer[] = [];
  const tap = (name: string): Promise<void> => page.getByRole('button', { name, exact: true }).click();
  const wait = (minutes: number): Promise<void> =>
    page.evaluate((ms) => window.starhop?.moveClock(ms), minutes * MINUTE);
  const photograph = async (): Promise<void> => {
    await page.waitForTimeout(2000);
    pictures.push(await page.screenshot());
  };

  await page.waitForFunction(() => window.starhop);
  await page.evaluate(() => window.starhop?.restartWith('sample'));
  await tap('Switch to Noah');
  await wait(3);
  await page.getByTestId('start').click();
  for (let step = 0; step < 2; step++) await tap('Done');
  await tap('Switch to Mila');
  await page.getByTestId('start').click();
  await tap('Done');
  await tap('Home');
  await photograph();

  await page.getByTestId('start').click();
  await tap('Done');
  await wait(9);
  await tap('Done');
  await page.getByText('Brush teeth').waitFor();
  await wait(0.6);
  await photograph();
  for (let step = 0; step < 4; step++) await tap('Done');
  await photograph();

  await page.evaluate(() => window.starhop?.goToNextRoutine());
  await page.getByText('Mila’s evening').waitFor();
  await tap('Switch to Noah');
  await page.getByTestId('start').click();
  await tap('Done');
  await page.getByText('Bath').waitFor();
  await wait(12.5);
  await photograph();

  await page.getByTestId('lock').click();
  const [left, right] = (await page.getByTestId('gate-question').innerText()).split('×');
  await page.getByTestId('gate-answer').fill(String(Number(left) * Number(right)));
  for (const button of ['Unlock', 'Parent area', 'Routines: Mila']) await tap(button);
  await photograph();
  return pictures;
}

async function makeScreenshots(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage({ viewport: PHONE, locale: 'en-GB' });
  await page.goto(await servePreview());
  const pictures = await photographDay(page);

  const images = pictures.map(
    (png) => `<img style="border-radius:28px" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const strip = await browser.newPage({
    viewport: { width: pictures.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP },
  });
  await strip.setContent(
    `<body style="display:flex;gap:${GAP}px;margin:${GAP}px;background:#d9dbe6">${images.join('')}`,
  );
  await strip.screenshot({ path: 'docs/screens.png' });
  await browser.close();
}

void makeScreenshots();

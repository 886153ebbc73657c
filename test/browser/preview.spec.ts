import { expect, test } from './starhop';

test.use({ viewport: { width: 1280, height: 800 } });

test('the control panel loads the sample family, keeps its clock, and starts afresh', async ({
  app,
  page,
}) => {
  await app.open('15:00');
  await app.tap('Replace with the sample family');
  await expect(app.heading('Mila’s morning')).toBeVisible();
  await app.tap('Tue 06:55 Noah · School morning');
  await expect(app.heading('Noah’s morning')).toBeVisible();
  await app.start();
  await app.tap('+5 min');
  await page.reload();
  await expect(app.id('timer')).toHaveText(/^\+2:/);

  await app.tap('Start afresh');
  await expect(app.heading('Welcome to Starhop')).toBeVisible();
  await expect(app.text(/Monday,? 11 January 2027/)).toBeVisible();
});

test('a second tab says that the preview is open elsewhere, and takes over when the first closes', async ({
  app,
  context,
}) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open elsewhere')).toBeVisible();
  await app.page.close();
  await expect(second.getByText('Welcome to Starhop')).toBeVisible();
});

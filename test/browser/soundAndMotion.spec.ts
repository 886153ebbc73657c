import { MILA } from '@/test/support/mila';

import { expect, test, type Starhop } from './starhop';

test('steps are spoken, and time up chimes once but not on coming back long after', async ({ app }) => {
  const heard = expect.poll(() => app.call('heard'));
  await app.openWith([MILA], '06:56');
  await app.sql(`UPDATE ActivityTemplate SET spokenLabel = 'Time to eat' WHERE name = 'Breakfast'`);
  await app.freezeAt('07:00');
  await app.start();
  await app.tap('Hear it: Dress');
  await heard.toEqual(['en: Dress', 'en: Dress']);

  for (const second of ['01', '02']) {
    await app.freezeAt(`07:05:${second}`);
    await expect(app.id('timer')).toHaveText(`+0:${second}`);
  }
  await app.done();
  await expect(app.id('done')).toBeEnabled();
  await app.freezeAt('07:20:02');
  await expect(app.id('timer')).toHaveText('+5:00');
  await app.done();
  await heard.toContain('sound: finish');

  const all = await app.call('heard');
  expect(all.filter((cue) => cue.startsWith('sound'))).toEqual([
    'sound: timeUp',
    'sound: done',
    'sound: finish',
  ]);
  expect(all.filter((cue) => cue.startsWith('en'))).toEqual(['en: Dress', 'en: Dress', 'en: Time to eat']);
});

test('the sound setting silences speech and chimes', async ({ app }) => {
  await app.openWith([MILA]);
  await app.passGate();
  await app.tab('Settings');
  await app.toggle('Sound');
  await app.tab('Children');
  await app.tap('Open Mila’s screen');
  await app.start();
  await app.tap('Hear it: Dress');
  await app.done();
  await app.done();
  await expect(app.heading('You did it, Mila!')).toBeVisible();
  expect(await app.call('heard')).toEqual([]);
});

async function sceneMoves(app: Starhop) {
  await app.openWith([MILA]);
  await app.start();
  const before = await app.button('Hear it: Dress').innerHTML();
  for (let second = 0; second < 2; second++) {
    await expect(app.id('timer')).not.toHaveText(await app.id('timer').innerText());
  }
  return (await app.button('Hear it: Dress').innerHTML()) !== before;
}

test('with reduced motion the scene holds still', async ({ app }) => {
  expect(await sceneMoves(app)).toBe(false);
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the scene moves, and as many stars fly as were earned', async ({ app, page }) => {
    expect(await sceneMoves(app)).toBe(true);
    await app.holdTimers();
    await app.done();
    await expect(app.id('flying-star')).toHaveCount(2);
    await page.clock.resume();
    await expect(app.id('flying-star')).toHaveCount(0);
  });
});

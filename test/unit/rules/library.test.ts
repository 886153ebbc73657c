import { routinesUsing, searchLibrary } from '@/domain/library';
import es from '@/locales/es.json';
import nl from '@/locales/nl.json';
import { deleteActivity, saveActivity } from '@/services/library';
import { changeSettings } from '@/services/settings';
import { DRESS } from '@/test/support/mila';

import { milaWith, openApp } from './driver';

const ONLY_DRESS = { name: 'Gym', kind: 'evening', startTime: '18:00', deadline: null, items: [DRESS] };

describe('an activity', () => {
  it('that is edited is renamed everywhere, while other routines keep their minutes and stars', async () => {
    const app = await openApp(milaWith({}, ONLY_DRESS));
    const edited = { ...(await app.activity('Dress')), name: 'Clothes', defaultMinutes: 9, defaultStars: 4 };
    await saveActivity(app.device, edited);
    await app.edit({ items: [{ ...(await app.routine()).items[0], minutes: 9, stars: 4 }] });
    expect(await app.activity('Clothes')).toEqual(edited);
    expect((await app.routine()).items).toMatchObject([{ name: 'Clothes', minutes: 9, stars: 4 }]);
    expect((await app.routine('Gym')).items).toMatchObject([{ name: 'Clothes', minutes: 5, stars: 2 }]);
  });

  it('knows the routines that use it', async () => {
    const app = await openApp(milaWith({}, ONLY_DRESS));
    const { routines } = await app.child();
    const users = async (name) =>
      routinesUsing(routines, (await app.activity(name)).id).map((user) => user.name);
    expect(await users('Dress')).toEqual(['School morning', 'Gym']);
    expect(await users('Breakfast')).toEqual(['School morning']);
  });

  it('that is deleted leaves its routines, and switches off one that it empties', async () => {
    const app = await openApp(milaWith({}, ONLY_DRESS));
    await deleteActivity(app.device, (await app.activity('Dress')).id);
    expect(await app.activity('Dress')).toBeUndefined();
    expect((await app.child()).routines).toMatchObject([
      { active: true, items: [{ name: 'Breakfast' }] },
      { active: false, items: [] },
    ]);
    expect(app.runs()).toMatchObject([{ name: 'School morning', stepCount: 1 }]);
  });

  it('that is deleted during a pause leaves the emptied routine off on Resume', async () => {
    const app = await openApp(milaWith({}, ONLY_DRESS));
    await app.pause();
    await deleteActivity(app.device, (await app.activity('Dress')).id);
    await app.resume();
    expect((await app.child()).routines.map((routine) => routine.active)).toEqual([true, false]);
  });
});

describe('a built-in activity', () => {
  const namesIn = async (app, language) => {
    await changeSettings(app.device, { language });
    return (await app.routine()).items.map((item) => item.name);
  };

  it('gets its row on first use, and is listed once', async () => {
    const app = await openApp({ name: 'Mila' });
    const { library } = await app.family();
    expect(app.rows('ActivityTemplate')).toEqual([]);
    await app.edit({ items: [await app.newItem('Bath'), await app.newItem('Bath')] });
    expect(app.rows('ActivityTemplate')).toMatchObject([{ name: 'Bath' }]);
    expect((await app.family()).library).toEqual(library);
  });

  it('has its name follow the language, used or not, unlike the family’s own', async () => {
    const app = await openApp();
    expect(await namesIn(app, 'nl')).toEqual(['Dress', nl.activities.breakfast]);
    expect(await app.activity(nl.activities.brushTeeth)).toMatchObject({ animationKey: 'brushTeeth' });
    expect(await namesIn(app, 'es')).toEqual(['Dress', es.activities.breakfast]);
    expect(await namesIn(app, 'en')).toEqual(['Dress', 'Breakfast']);
  });

  it('keeps a name that the family gave it', async () => {
    const app = await openApp();
    await saveActivity(app.device, { ...(await app.activity('Breakfast')), name: 'Porridge' });
    expect(await namesIn(app, 'nl')).toEqual(['Dress', 'Porridge']);
  });

  it('keeps its name in history when the language changes', async () => {
    const app = await openApp();
    await app.play();
    await changeSettings(app.device, { language: 'es' });
    expect(app.steps()[1].name).toBe('Breakfast');
  });
});

describe('searching the library', () => {
  const NAMES = ['Brush teeth', 'Baño', '100% (tidy)', '歯みがき'];

  it.each([
    ['  ', NAMES],
    ['TEETH bru', ['Brush teeth']],
    ['bano', ['Baño']],
    ['BAÑO', ['Baño']],
    ['% (', ['100% (tidy)']],
    ['みがき', ['歯みがき']],
    ['.*', []],
    ['brush hair', []],
  ])('for "%s" finds %j', (typed, found) => {
    const library = NAMES.map((name) => ({ name }));
    expect(searchLibrary(library, typed).map(({ name }) => name)).toEqual(found);
  });
});

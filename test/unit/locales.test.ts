import { createInstance } from 'i18next';

import { LANGUAGES } from '@/domain/types';
import { i18n } from '@/locales/i18n';

const flatten = (group, prefix = '') =>
  Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Every [key, text] of a language, as the app has loaded it. */
const stringsOf = (language) => flatten(i18n.getResourceBundle(language, 'translation'));
const keysOf = (language) => stringsOf(language).map(([key]) => key);
const placeholdersOf = (language) =>
  Object.fromEntries(stringsOf(language).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s translation', (language) => {
  test('has exactly the English keys, in the same order', () => {
    expect(keysOf(language)).toEqual(keysOf('en'));
  });

  test('has the English placeholders in each string', () => {
    expect(placeholdersOf(language)).toEqual(placeholdersOf('en'));
  });
});

describe.each(LANGUAGES)('the %s strings', (language) => {
  test('are never empty', () => {
    expect(stringsOf(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('give each activity its own name, of at most 40 characters', () => {
    const names = Object.values(i18n.getResource(language, 'translation', 'activities'));
    expect(names).toEqual([...new Set(names)]);
    expect(names.filter((name) => name.length > 40)).toEqual([]);
  });
});

describe.each([
  ['with Intl.PluralRules', true],
  ['without Intl.PluralRules, as on Hermes', false],
])('plurals %s', (_, hasPluralRules) => {
  const pluralRules = Object.getOwnPropertyDescriptor(Intl, 'PluralRules');

  /** A new instance, because one that has seen Intl.PluralRules keeps its rules in a cache. */
  const start = (lng) => createInstance().init({ ...i18n.options, lng });

  beforeEach(() => {
    if (!hasPluralRules) delete Intl.PluralRules;
  });

  afterEach(() => {
    Object.defineProperty(Intl, 'PluralRules', pluralRules);
    jest.restoreAllMocks();
  });

  test.each([
    ['en', ['0 stars', '1 star', '2 stars']],
    ['nl', ['0 sterren', '1 ster', '2 sterren']],
    ['es', ['0 estrellas', '1 estrella', '2 estrellas']],
  ])('count stars in %s and log nothing', async (language, expected) => {
    const spies = ['log', 'info', 'warn', 'error'].map((level) => jest.spyOn(console, level));
    const t = await start(language);
    expect([0, 1, 2].map((count) => t('common.stars', { count }))).toEqual(expected);
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test.each(LANGUAGES)('pick the right form of every counted string in %s', async (language) => {
    expect.hasAssertions();
    const t = await start(language);
    const counted = keysOf(language).flatMap((key) => key.match(/.+(?=_one$)/) ?? []);
    for (const key of counted) {
      for (const count of [0, 1, 2, 21, 1000]) {
        expect(t(key, { count, returnDetails: true })).toMatchObject({
          usedLng: language,
          exactUsedKey: `${key}_${count === 1 ? 'one' : 'other'}`,
        });
      }
    }
  });
});

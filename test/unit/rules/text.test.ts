import { checkInput, NUMBER_RULES, parseWholeNumber, TEXT_RULES } from '@/domain/input';
import { LANGUAGES } from '@/domain/types';
import { i18n } from '@/locales/i18n';
import { saveChild } from '@/services/children';
import { saveActivity } from '@/services/library';
import { DRESS } from '@/test/support/mila';

import { milaWith, openApp } from './driver';

const AWKWARD = [
  `'); DROP TABLE Child`,
  '"quoted" \\ \\u0041',
  '100% _ ?1 :id',
  '$t(common.ok)',
  '{{name}}',
  '{{day}} {{- to}}',
  "$& $1 $$ $'",
  '<b>&amp;</b>',
  '👩‍👩‍👧 🇳🇱',
  '123',
  '007',
  '1e3',
  'null',
  'true',
  '[1]',
  '{"a":1}',
  '__proto__',
];

describe('what a parent types', () => {
  it('makes five working profiles of Zoë, Zoe, 美咲, ليلى and D’Arcy', async () => {
    const names = ['Zoë', 'Zoe', '美咲', 'ليلى', "D'Arcy"];
    const app = await openApp(names.map((name) => ({ ...milaWith({ name }), name })));
    for (const name of names) await app.play('07:10', '07:10', name);
    expect((await app.family()).children).toMatchObject(names.map((name) => ({ name, starBalance: 5 })));
  });

  it.each(AWKWARD)('stays text in every table and in the reminder: %s', async (text) => {
    const app = await openApp({
      ...milaWith({ name: text, items: [{ ...DRESS, name: text }] }),
      name: text,
      goals: [{ rewardName: text, starCost: 1 }],
    });
    await saveChild(app.device, await app.child());
    await saveActivity(app.device, { ...(await app.activity(text)), spokenLabel: text });
    await app.play();
    await app.ask();
    await app.sync();

    expect(await app.child()).toMatchObject({
      name: text,
      routines: [{ name: text, items: [{ name: text }] }, {}],
      runs: [{ name: text, steps: [{ name: text, spokenLabel: text }] }],
      goals: [{ rewardName: text }],
      claims: [{ rewardName: text }],
    });
    expect((await app.report()).activities).toMatchObject([{ name: text }]);
    expect(app.device.reminders.content.messages).toMatchObject([{ title: `${text} · ${text}` }]);
  });

  it.each(AWKWARD)('stays text in the messages of every language: %s', (text) => {
    for (const lng of LANGUAGES) {
      const messagesWith = (name) => [
        i18n.t('goals.asks', { lng, child: name, name }),
        i18n.t('problems.overlap', { lng, routineName: name, day: 'Monday', from: '07:00', to: '07:30' }),
      ];
      expect(messagesWith(text)).toEqual(messagesWith('Mila').map((plain) => plain.split('Mila').join(text)));
    }
  });

  it.each(['\ud83d', '\ude00'])(
    'keeps a full-length name savable when it ends in half an emoji: %j',
    async (half) => {
      const typed = 'x'.repeat(39) + half;
      const app = await openApp(milaWith({ name: typed }));
      expect((await app.routine()).name).toBe('x'.repeat(39));
      expect(await app.edit({ startTime: '07:05' })).toBeNull();
    },
  );

  it('is stored trimmed, and a blank spoken label as none', async () => {
    const app = await openApp({
      ...milaWith({ name: ' Up\n and out ', items: [{ ...DRESS, name: '\tDress ' }] }),
      name: '\u200b Mila\0',
      goals: [{ rewardName: ' Zoo ', starCost: 1 }],
    });
    await saveActivity(app.device, { ...(await app.activity('Dress')), spokenLabel: '  ' });
    expect(await app.child()).toMatchObject({
      name: 'Mila',
      routines: [{ name: 'Up and out', items: [{ name: 'Dress', spokenLabel: null }] }, {}],
      goals: [{ rewardName: 'Zoo' }],
    });
  });

  it('fits the database at the longest that the forms allow', async () => {
    const [name, long] = ['🦊'.repeat(20), '🦊'.repeat(40)];
    const app = await openApp({
      ...milaWith({ name: long }),
      name,
      goals: [{ rewardName: long, starCost: 999 }],
    });
    expect(await app.child()).toMatchObject({
      name,
      routines: [{ name: long }, {}],
      goals: [{ rewardName: long }],
    });
  });
});

describe('a text field', () => {
  it.each([
    ['childName', 20],
    ['name', 40],
    ['spokenLabel', 120],
  ])('for a %s takes %i code points, and says why it refuses more', (rule, max) => {
    expect(checkInput(` ${'🦊'.repeat(max)} `, TEXT_RULES[rule])).toBeNull();
    expect(checkInput('🦊'.repeat(max + 1), TEXT_RULES[rule])).toEqual({
      code: 'textTooLong',
      max,
      actual: max + 1,
    });
  });

  it.each(['', ' \n', '\u00a0\u200b'])(
    'needs more than %j for a name, but not for a spoken label',
    (blank) => {
      expect(checkInput(blank, TEXT_RULES.childName)).toEqual({ code: 'nameMissing' });
      expect(checkInput(blank, TEXT_RULES.spokenLabel)).toBeNull();
    },
  );
});

describe('a number field', () => {
  it.each([' 5 ', '05', '５', '٥', '५'])('reads "%s" as 5', (typed) => {
    expect(parseWholeNumber(typed)).toBe(5);
    expect(checkInput(typed, NUMBER_RULES.minutes)).toBeNull();
  });

  it.each(['2,5', '2.5', '', '-5', '1e1', '0x5', '5 5', 'five'])(
    'asks for whole minutes at "%s"',
    (typed) => {
      const problem = checkInput(typed, NUMBER_RULES.minutes);
      expect(i18n.t(`problems.${problem.code}`, problem)).toBe('Use whole minutes, from 1 to 60.');
    },
  );

  it.each([
    ['minutes', 60],
    ['starCost', 999],
  ])('for %s takes 1 to %i', (rule, max) => {
    const allowed = [0, 1, max, max + 1].filter((value) => !checkInput(String(value), NUMBER_RULES[rule]));
    expect(allowed).toEqual([1, max]);
  });
});

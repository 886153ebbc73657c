import { expect, type Starhop } from './starhop';

type Visit = (state: string) => Promise<void>;

const step = (app: Starhop, key: string, minutes: number, stars: number) => ({
  name: app.t(`activities.${key}`),
  minutes,
  stars,
});

function twoChildren(app: Starhop) {
  const morning = {
    name: app.t('examples.schoolMorning'),
    kind: 'morning',
    days: 31,
    startTime: '07:00',
    deadline: '07:30',
    items: [
      step(app, 'getDressed', 5, 2),
      step(app, 'breakfast', 10, 1),
      step(app, 'brushTeeth', 2, 2),
      step(app, 'shoes', 2, 1),
      step(app, 'packBag', 3, 1),
    ],
  };
  const evening = {
    name: app.t('examples.bedtime'),
    kind: 'evening',
    days: 31,
    startTime: '19:00',
    deadline: '19:30',
    items: [step(app, 'bath', 10, 1), step(app, 'story', 10, 2)],
  };
  const goals = [
    { rewardName: app.t('rewardPictures.bicycle'), starCost: 300, pictureKey: 'bicycle' },
    { rewardName: app.t('rewardPictures.iceCream'), starCost: 5, pictureKey: 'iceCream' },
  ];
  return [
    { name: 'Mila', routines: [morning, evening], goals },
    { name: 'Noah', routines: [morning, evening], appearance: { timerStyle: 'bar' } },
  ];
}

async function setUp(app: Starhop, visit: Visit) {
  const { t } = app;
  await app.open('15:00');
  await expect(app.heading(t('setup.welcome'))).toBeVisible();
  await visit('welcome');
  await app.tap(t('setup.createChild'));
  await app.field(t('common.name')).fill('Mila');
  await visit('create-child');
  await app.tap(t('common.continue'));
  await expect(app.heading(t('setup.remindersTitle'))).toBeVisible();
  await visit('ask-reminders');
  await app.tap(t('setup.notNow'));
  await visit('empty-routine');
  await app.tap(t('routine.addActivity'));
  await visit('library');
  await app.tap(t('library.create'));
  await app.field(t('activity.minutes')).fill('2,5');
  await app.tap(t('common.save'));
  await visit('activity-editor-errors');
  await app.tap(t('common.back'));
  await visit('unsaved-question');
  await app.tap(t('unsaved.discard'));
  await app.tap(t('common.back'));
  await app.tap(t('routine.handOverTo', { name: 'Mila' }));
  await visit('no-routine');
  await app.tap(t('home.rewards'));
  await visit('empty-shelf');
  await app.tap(t('common.home'));
  await app.passGate();
  await app.tab(t('tabs.rewards'));
  await visit('no-goals');
  await app.tab(t('tabs.reports'));
  await visit('no-reports');
  app.expectedError = /database could not be opened/;
  await app.call('failNextOpen');
  await app.page.reload();
  await expect(app.heading(t('failure.databaseTitle'))).toBeVisible();
  await visit('database-failure');
}

async function childsDay(app: Starhop, visit: Visit) {
  const { t } = app;
  const jumpTo = async (time: string) => {
    await app.setTime(time);
    await app.call('moveClock', 0);
  };
  await app.openWith(twoChildren(app), '2027-01-14T06:20', { days: 17, seed: 1 });
  await visit('start-now');
  await jumpTo('2027-01-14T07:00');
  await visit('cards');
  await app.tap(t('home.switchTo', { name: 'Noah' }));
  await app.start();
  await jumpTo('2027-01-14T07:02');
  await visit('sand-bar');
  await app.tap(t('home.switchTo', { name: 'Mila' }));
  await app.start();
  await app.done();
  await app.done();
  await jumpTo('2027-01-14T07:02:45');
  await expect(app.id('done')).toBeEnabled();
  await visit('ring');
  await jumpTo('2027-01-14T07:04:40');
  await visit('ring-overtime');
  await app.id('lock').click();
  await visit('gate');
  await app.answerGate();
  await visit('gate-options');
  await app.tap(t('gate.skip'));
  await expect(app.text(t('activities.shoes'))).toBeVisible();
  await app.tap(t('common.home'));
  await visit('under-way');
  await app.start();
  await app.done();
  await app.done();
  await expect(app.id('done')).toBeHidden();
  await expect(app.button(t('common.home'))).toBeEnabled();
  await visit('routine-done');
  await app.tap(t('common.home'));
  await jumpTo('2027-01-14T07:35');
  await visit('free-time');
  await app.tap(t('home.switchTo', { name: 'Noah' }));
  await app.tap(t('common.home'));
  await visit('keep-going');
  await jumpTo('2027-01-14T19:00');
  await visit('evening-cards');
  await app.start();
  await jumpTo('2027-01-14T19:11:30');
  await visit('sand-overtime');
  await app.tap(t('home.switchTo', { name: 'Mila' }));
  await app.start();
  await app.done();
  await jumpTo('2027-01-14T19:32');
  await app.done();
  await expect(app.id('done')).toBeHidden();
  await expect(app.button(t('common.home'))).toBeEnabled();
  await visit('goodnight');
  await app.tap(t('common.home'));
  await visit('all-done');
}

async function parentsEvening(app: Starhop, visit: Visit) {
  const { t } = app;
  await app.openWith(twoChildren(app), '2027-01-22T15:00', { days: 25, seed: 1 });
  await app.tap(t('home.progress'));
  await visit('my-progress');
  await app.tap(t('common.home'));
  await app.tap(t('home.rewards'));
  await app.button(t('shelf.ask')).last().click();
  await visit('shelf');
  await app.tap(t('common.home'));
  await app.openRoutines();
  await visit('routine-editor');
  await app.pickTime(t('routine.deadline'), '07:10');
  await app.tap(t('routine.arrange'));
  await visit('arranging');
  await app.tap(t('common.back'));
  await app.tap(t('unsaved.discard'));
  await app.tap(`${t('children.appearance')}: Mila`);
  await visit('appearance');
  await app.tap(t('common.back'));
  await app.tab(t('tabs.rewards'));
  await visit('goals');
  await app.tap(t('common.editNamed', { name: t('rewardPictures.bicycle') }));
  await visit('goal-editor');
  await app.tap(t('common.back'));
  await app.tab(t('tabs.reports'));
  await visit('week-report');
  await app.choose(t('reports.month'));
  await visit('month-report');
  await app.tab(t('tabs.settings'));
  await visit('settings');
  await app.tab(t('tabs.children'));
  await app.tap(`${t('children.dayOff')}: Mila`);
  await app.tap(t('children.dayOffConfirm'));
  await app.tap(`${t('children.pause')}: Noah`);
  await app.tap(t('children.pauseConfirm'));
  await visit('children');
  await app.tap(t('children.open', { name: 'Mila' }));
  await visit('day-off');
  await app.passGate();
  await app.tap(t('children.open', { name: 'Noah' }));
  await visit('paused');
}

/** Between them, these pass through every screen and state, in any language. */
export const TOURS = { setUp, childsDay, parentsEvening };

import { launch } from '@/services/launch';

import { MON, openUsedApp, WED } from './driver';

describe('the schema', () => {
  let app;
  beforeAll(async () => {
    app = await openUsedApp();
  });

  /** Tries a statement, and takes it back. */
  const attempt = (statement) => () => {
    const { db } = app.device.connection;
    try {
      db.exec(`BEGIN; ${statement}`);
    } finally {
      db.exec('ROLLBACK');
    }
  };
  const letters = (count) => `'${'x'.repeat(count)}'`;
  const numbers = (min, max) => [
    [min, max],
    [min - 1, max + 1, min + 0.5],
  ];
  const text = (max) => [[1, max].map(letters), [0, max + 1].map(letters)];
  const oneOf = (...words) => [words.map((word) => `'${word}'`), ["'unknown'"]];

  it.each([
    ['Child', 'name', ...text(20)],
    ['Child', 'themeId', ...numbers(0, 5)],
    ['Child', 'timerStyle', ...oneOf('ring', 'bar')],
    ['Child', 'starBalance', [0], [-1]],
    ['Routine', 'name', ...text(40)],
    ['Routine', 'kind', ...oneOf('morning', 'evening', 'other')],
    ['Routine', 'days', ...numbers(1, 127)],
    ['Routine', 'startTime', ["'00:00'"], ["'7:00'", "'06:60'", "'07:30'"]],
    ['Routine', 'deadline', ["'23:59'", 'NULL'], ["'24:00'", "'07:00'"]],
    ['ActivityTemplate', 'name', ...text(40)],
    ['ActivityTemplate', 'spokenLabel', ...text(120)],
    ['ActivityTemplate', 'defaultMinutes', ...numbers(1, 60)],
    ['ActivityTemplate', 'defaultStars', ...numbers(0, 5)],
    ['RoutineItem', 'minutes', ...numbers(1, 60)],
    ['RoutineItem', 'stars', ...numbers(0, 5)],
    ['RoutineRun', 'state', ...oneOf('notStarted', 'inProgress', 'completed', 'missed')],
    ['ItemResult', 'state', ...oneOf('pending', 'done', 'skipped')],
    ['ItemResult', 'secondsTaken', [0], [-1]],
    ['Goal', 'rewardName', ...text(40)],
    ['Goal', 'starCost', ...numbers(1, 999)],
    ['StarLedger', 'reason', ...oneOf('activity', 'routineBonus', 'reward', 'adjust')],
    ['Settings', 'language', ...oneOf('nl', 'en', 'es')],
    ['Settings', 'leadMinutes', [0, 5, 10], [1, 15]],
  ])('keeps %s.%s in its range', (table, column, allowed, refused) => {
    const set = (value) => attempt(`UPDATE ${table} SET ${column} = ${value}`);
    for (const value of allowed) expect(set(value)).not.toThrow();
    for (const value of refused) expect(set(value)).toThrow(/CHECK constraint|cannot store/);
  });

  it.each([
    'Routine.childId',
    'RoutineItem.routineId',
    'RoutineItem.templateId',
    'RoutineRun.routineId',
    'RoutineRun.childId',
    'ItemResult.runId',
    'ItemResult.itemId',
    'Goal.childId',
    'RewardClaim.goalId',
    'RewardClaim.childId',
    'StarLedger.childId',
    'ScheduledNotification.routineId',
  ])('lets %s point only at a row that exists', (reference) => {
    const [table, column] = reference.split('.');
    expect(attempt(`UPDATE ${table} SET ${column} = 'nothing'`)).toThrow('FOREIGN KEY');
  });

  it.each([
    ['run for a routine and date', 'RoutineRun', 'RoutineRun.routineId, RoutineRun.date'],
    ['pending claim for a goal', 'RewardClaim', 'RewardClaim.goalId'],
  ])('refuses a second %s', (_, table, columns) => {
    const insertTwin = `CREATE TEMP TABLE Twin AS SELECT * FROM ${table}; UPDATE Twin SET id = 'twin';
      INSERT INTO ${table} SELECT * FROM Twin`;
    expect(attempt(insertTwin)).toThrow(`UNIQUE constraint failed: ${columns}`);
  });

  it('refuses a second running step in a run', () => {
    expect(attempt("UPDATE ItemResult SET state = 'running'")).toThrow('UNIQUE');
  });
});

describe('years of history', () => {
  const HISTORY = ['RoutineRun', 'ItemResult', 'StarLedger', 'RewardClaim'].join('|');

  it('are never read in full by launch, Done, Save routine, loading the family or a report', async () => {
    const app = await openUsedApp();
    const { connection } = app.device;
    const spies = [jest.spyOn(connection, 'runAsync'), jest.spyOn(connection, 'getAllAsync')];
    app.setClock(`${WED}T06:00`);
    await launch(app.device, 'en');
    await app.edit({ active: false });
    await app.edit({ active: true, items: [await app.newItem('Bath')] });
    await app.play();
    await app.family();
    await app.report(MON, 'month');

    const reads = spies
      .flatMap((spy) => spy.mock.calls)
      .flatMap(([source, params]) => {
        // A plan calls a table by its alias.
        const aliases = [...source.matchAll(new RegExp(`(?:${HISTORY}) (?:AS )?([a-z]\\w*)`, 'g'))];
        const names = [HISTORY, ...aliases.map((match) => match[1])].join('|');
        const plan = connection.rows(`EXPLAIN QUERY PLAN ${source}`, params).map((row) => row.detail);
        // An insert's plan lists searches for orphans, which run only while a foreign key is violated.
        const verbs = source.includes('INSERT') ? 'SCAN' : 'SCAN|SEARCH';
        return plan.filter((line) => new RegExp(`^(${verbs}) (${names})\\b`).test(line));
      });
    const partialIndexes = app.rows("sqlite_schema WHERE type = 'index' AND sql LIKE '% WHERE %'");
    // A search by child or routine alone still reads all of its history.
    const isNarrow = (line) =>
      partialIndexes.some(({ name }) => line.includes(`INDEX ${name}`)) ||
      (/^SEARCH .*\(.*\)/.test(line) && !/AUTOMATIC|ANY\(|\((childId|routineId)=\?\)/.test(line));

    for (const table of HISTORY.split('|')) expect(reads.join()).toContain(table);
    expect(reads.filter((line) => !isNarrow(line))).toEqual([]);
  });
});

import { createDatabase } from '@/db/database';
import { MIGRATIONS } from '@/db/migrations';
import { launch } from '@/services/launch';
import { changeSettings, deleteAllData } from '@/services/settings';
import { createTestDevice } from '@/test/support/testDevice';

import { openApp, openUsedApp } from './driver';

const versionOf = ({ connection }) => connection.rows('PRAGMA user_version')[0].user_version;
const tablesOf = ({ connection }) =>
  connection.rows("SELECT name FROM sqlite_schema WHERE type = 'table'").map(({ name }) => name);
const contentsOf = (device) =>
  tablesOf(device).map((table) => device.connection.rows(`SELECT * FROM ${table}`));

describe('opening the database', () => {
  it('turns foreign keys on and keeps every row, on each launch', async () => {
    const app = await openUsedApp();
    const before = contentsOf(app.device);
    await app.restartAt('07:25');
    expect(app.rows('pragma_foreign_keys')).toEqual([{ foreign_keys: 1 }]);
    expect(versionOf(app.device)).toBe(MIGRATIONS.length);
    expect(contentsOf(app.device)).toEqual(before);
  });

  it('takes the phone’s language on the first launch only', async () => {
    const device = await createTestDevice();
    expect((await launch(device, 'nl')).settings.language).toBe('nl');
    await changeSettings(device, { language: 'es' });
    expect((await launch(device, 'nl')).settings.language).toBe('es');
  });

  it('leaves nothing of a migration that fails halfway, and migrates on a retry', async () => {
    const device = await createTestDevice();
    device.connection.db.exec('CREATE TABLE StarLedger (inTheWay)');
    await expect(launch(device, 'en')).rejects.toMatchObject({ kind: 'database' });
    expect([versionOf(device), tablesOf(device)]).toEqual([0, ['StarLedger']]);
    device.connection.db.exec('DROP TABLE StarLedger');
    expect((await launch(device, 'en')).children).toEqual([]);
  });

  it('can be retried after a failure to connect, and then connects no more', async () => {
    const { device } = await openUsedApp();
    const connect = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(device.connection);
    device.database = createDatabase(connect);
    await expect(launch(device, 'en')).rejects.toMatchObject({ kind: 'database' });
    const [family] = await Promise.all([launch(device, 'en'), launch(device, 'en')]);
    expect(family.children).toMatchObject([{ name: 'Mila', starBalance: 5 }]);
    expect(connect).toHaveBeenCalledTimes(2);
  });

  it('refuses one from a newer app, and lets nothing write to it afterwards', async () => {
    const app = await openUsedApp();
    const newer = MIGRATIONS.length + 1;
    app.device.connection.db.exec(`PRAGMA user_version = ${newer}`);
    const before = contentsOf(app.device);
    await expect(app.restartAt('2027-02-01T12:00')).rejects.toMatchObject({ kind: 'newer' });
    await expect(deleteAllData(app.device, 'en')).rejects.toThrow('not open');
    expect([versionOf(app.device), contentsOf(app.device)]).toEqual([newer, before]);
  });
});

describe('overlapping reads and writes', () => {
  const nameIn = async (sql) => (await sql.getAllAsync('SELECT name FROM Child', []))[0].name;
  const append = (letter) => async (sql) => {
    const name = await nameIn(sql);
    await new Promise(setImmediate);
    await sql.runAsync('UPDATE Child SET name = ?', [name + letter]);
  };

  it('take turns, in the order they were asked', async () => {
    const { read, transaction } = (await openApp()).device.database;
    const results = await Promise.all([
      transaction(append('1')),
      read(nameIn),
      transaction(append('2')),
      read(nameIn),
    ]);
    expect(results).toEqual([undefined, 'Mila1', undefined, 'Mila12']);
  });

  it('neither see nor share the fate of a write that fails', async () => {
    const { read, transaction } = (await openApp()).device.database;
    const results = await Promise.allSettled([
      transaction((sql) => append('1')(sql).then(() => Promise.reject(new Error('disk full')))),
      read(nameIn),
      transaction(append('2')),
      read(nameIn),
    ]);
    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'Mila' }, {}, { value: 'Mila2' }]);
  });
});

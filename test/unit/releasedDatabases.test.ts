import { readdirSync, readFileSync } from 'node:fs';

import { firstScreen } from '@/domain/firstScreen';
import { runningStep } from '@/domain/runs';
import { launch } from '@/services/launch';
import { finishStep } from '@/services/player';
import { loadReport } from '@/services/reports';
import { createTestDevice } from '@/test/support/testDevice';

const FOLDER = 'test/fixtures';

const schemaOf = ({ connection }) => connection.rows('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each(readdirSync(FOLDER).filter((file) => file.endsWith('.db')))(
  'the database of release %s',
  (file) => {
    const stored = () => createTestDevice('07:05', readFileSync(`${FOLDER}/${file}`));

    it('opens with every row of every table as it was', async () => {
      const device = await stored();
      const { rows } = device.connection;
      const tables = rows("SELECT name FROM sqlite_schema WHERE type = 'table'");
      const contents = () => tables.map(({ name }) => rows(`SELECT * FROM ${name} ORDER BY id`));
      const before = contents();
      await launch(device, 'en');

      expect(before).not.toContainEqual([]);
      expect(contents()).toMatchObject(before);
      expect(rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
      expect(rows('PRAGMA foreign_key_check')).toEqual([]);
    });

    it('ends up with the schema of a fresh install', async () => {
      const [upgraded, fresh] = [await stored(), await createTestDevice()];
      await launch(upgraded, 'en');
      await launch(fresh, 'en');
      expect(schemaOf(upgraded)).toEqual(schemaOf(fresh));
    });

    it('lets the family carry on where they were', async () => {
      const device = await stored();
      const family = await launch(device, 'en');
      expect(family).toMatchObject({
        settings: { language: 'nl', leadMinutes: 10 },
        children: [
          { name: 'Mila', starsToday: 2, claims: [{ rewardName: 'Sticker', state: 'pending' }] },
          { name: 'Zoë', paused: true, avatarUri: 'photos/zoe.jpg' },
        ],
      });
      expect(firstScreen(family, null).screen).toBe('player');

      const [mila] = family.children;
      const { run } = await finishStep(device, runningStep(mila.runs[0]), 'done');
      expect(run).toMatchObject({ state: 'completed', onTime: true });
      const lastWeek = await loadReport(device, mila.id, { first: '2027-01-04', last: '2027-01-10' });
      expect(lastWeek).toMatchObject({ completion: { total: 5 }, stars: { earned: 25, spent: 24 } });
    });
  },
);

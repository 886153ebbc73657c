import { launch, LaunchError } from '@/services/launch';
import { createTestDevice } from '@/test/support/testDevice';

import { dump, failEach, watchStatements } from './faults';
import { createHousehold } from './household';

let household;
beforeAll(async () => {
  household = await createHousehold();
});

async function phoneLeftUntilFriday() {
  const device = await household.copyPhone();
  device.setClock('2027-01-15T06:00');
  return device;
}

test.each([
  ['a first launch', () => createTestDevice()],
  ['a launch with days to catch up', phoneLeftUntilFriday],
])('%s keeps only whole transactions when a statement fails, and can be tried again', async (_, newPhone) => {
  const healthy = await newPhone();
  const statements = [];
  const committedBefore = [];
  let committed = dump(healthy);
  healthy.connection.beforeStatement = (statement) => {
    if (statements.at(-1) === 'COMMIT') committed = dump(healthy);
    statements.push(statement);
    committedBefore.push(committed);
  };
  const family = await launch(healthy, 'en');
  expect(dump(healthy)).not.toEqual(committedBefore[0]);

  await failEach(statements, async (index) => {
    const device = await newPhone();
    watchStatements(device, index);
    const failed = launch(device, 'en');
    await expect(failed).rejects.toBeInstanceOf(LaunchError);
    await expect(failed).rejects.toHaveProperty('kind', 'database');
    expect(dump(device)).toEqual(committedBefore[index]);

    expect(await launch(device, 'en')).toEqual(family);
    expect(dump(device)).toEqual(dump(healthy));
    expect(device.connection.rows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});

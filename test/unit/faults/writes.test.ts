import { MutationObserver } from '@tanstack/react-query';

import { queryClient } from '@/hooks/queryClient';
import { deleteChild } from '@/services/children';
import { removeUnusedPhotos } from '@/services/photos';
import { catchUp } from '@/services/write';
import { useToast } from '@/stores/toast';

import { dump, failEach, watchStatements } from './faults';
import { createHousehold } from './household';
import { WRITES } from './writes';

let household;
beforeAll(async () => {
  household = await createHousehold();
});
beforeEach(() => useToast.setState({ message: null }));

/** Each attempt draws the same ids, so that a retry can be compared with a first try. */
async function attempt(device, [service, ...args]) {
  let ids = 0;
  const mutation = new MutationObserver(queryClient, {
    mutationFn: () => service({ ...device, newId: () => `new-${++ids}` }, ...args),
  });
  const [{ status, value }] = await Promise.allSettled([mutation.mutate()]);
  mutation.reset();
  return {
    status,
    value,
    message: useToast.getState().message,
    data: dump(device),
    photos: [...device.files],
  };
}

test.each(Object.keys(WRITES))('%s is all or nothing, whichever statement fails', async (name) => {
  const write = WRITES[name](household);
  const healthy = await household.openPhone();
  const before = { data: dump(healthy), photos: [...healthy.files] };
  const reminders = healthy.reminders.list();
  const statements = watchStatements(healthy);
  const saved = await attempt(healthy, write);
  const idle = write[0] === catchUp ? before : await attempt(await household.openPhone(), [catchUp]);
  expect(saved).toMatchObject({ status: 'fulfilled', message: null });
  expect(saved.data).not.toEqual(idle.data);

  // What follows the commit is tidying up.
  const isSavedBefore = (index: number) => statements.slice(0, index).includes('COMMIT');
  await failEach(statements, async (index) => {
    const device = await household.openPhone();
    const seen = watchStatements(device, index);
    const outcome = await attempt(device, write);
    expect(seen[index]).toBe(statements[index]);
    if (isSavedBefore(index)) {
      expect(outcome).toEqual({ ...saved, photos: expect.any(Array) });
    } else {
      expect(outcome).toEqual({ status: 'rejected', message: 'saveFailed', ...before });
      expect(device.reminders.list()).toEqual(reminders);
      expect(await attempt(device, write)).toEqual(saved);
    }
    device.connection.db.close();
  });
});

test.each(['list', 'remove'])(
  "a write stands when the photo store can't %s, and the next sweep tidies up",
  async (call) => {
    const write = [deleteChild, household.mila.id];
    const saved = await attempt(await household.openPhone(), write);
    const device = await household.openPhone();
    jest.spyOn(device.photos, call).mockRejectedValueOnce(new Error('No access'));

    expect(await attempt(device, write)).toEqual({ ...saved, photos: [household.mila.avatarUri] });
    await removeUnusedPhotos(device);
    expect([...device.files]).toEqual([]);
  },
);

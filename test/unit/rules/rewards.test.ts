import { latestAnswers, starsNeeded } from '@/domain/rewards';
import { approveClaim, chooseActiveGoal, declineClaim, deleteGoal, saveGoal } from '@/services/rewards';
import { at } from '@/test/support/testDevice';

import { ICE_CREAM, openApp } from './driver';

const FILM = { rewardName: 'Film', starCost: 5 };
const saver = (stars, name = 'Mila') => ({ name, stars, goals: [ICE_CREAM, FILM] });

describe('a claim', () => {
  it('waits without costing anything, and is paid for on approval', async () => {
    const app = await openApp(saver(5));
    const claim = await app.ask();
    expect(await app.child()).toMatchObject({ starBalance: 5, claims: [{ state: 'pending' }] });
    app.setClock('18:00');
    await approveClaim(app.device, claim.id);
    expect(await app.child()).toMatchObject({
      starBalance: 0,
      claims: [{ state: 'approved', decidedAt: at('18:00') }],
    });
    expect(app.rows('StarLedger').at(-1)).toMatchObject({ reason: 'reward', delta: -5, refId: claim.id });
  });

  it('needs enough stars of the child’s own', async () => {
    const app = await openApp([saver(4), saver(50, 'Noor')]);
    await app.ask();
    expect(app.rows('RewardClaim')).toEqual([]);
  });

  it('is made once and charged once, on three asks and two approvals', async () => {
    const app = await openApp(saver(20));
    const [{ id }] = await Promise.all([app.ask(), app.ask(), app.ask()]);
    await Promise.all([approveClaim(app.device, id), approveClaim(app.device, id)]);
    expect(app.rows('RewardClaim')).toHaveLength(1);
    expect(await app.stars()).toBe(15);
  });

  it('stays pending, five stars short, when another approval took the stars', async () => {
    const app = await openApp(saver(5));
    const asked = [await app.ask(0), await app.ask(1)];
    await Promise.all(asked.map(({ id }) => approveClaim(app.device, id)));
    const { starBalance, claims } = await app.child();
    expect(starBalance).toBe(0);
    expect(claims.map((claim) => claim.state)).toEqual(['approved', 'pending']);
    expect(starsNeeded(claims[1], starBalance)).toBe(5);
  });

  it.each([
    ['declined', declineClaim, approveClaim, 5],
    ['approved', approveClaim, declineClaim, 0],
  ])('that was %s stays so', async (state, first, second, starBalance) => {
    const app = await openApp(saver(5));
    const { id } = await app.ask();
    await Promise.all([first(app.device, id), second(app.device, id)]);
    expect(await app.child()).toMatchObject({ starBalance, claims: [{ state }] });
  });

  it('can follow a declined one, whose answer is then no longer shown', async () => {
    const app = await openApp(saver(5));
    await declineClaim(app.device, (await app.ask()).id);
    expect(latestAnswers((await app.child()).claims)).toMatchObject([{ state: 'declined' }]);
    expect(await app.ask()).toMatchObject({ state: 'pending' });
    expect(latestAnswers((await app.child()).claims)).toEqual([]);
  });

  it('keeps the name and cost that it was made for', async () => {
    const app = await openApp(saver(6));
    const { id } = await app.ask();
    await saveGoal(app.device, { ...(await app.child()).goals[0], rewardName: 'Sundae', starCost: 8 });
    await approveClaim(app.device, id);
    expect(await app.child()).toMatchObject({
      starBalance: 1,
      claims: [{ ...ICE_CREAM, state: 'approved' }],
    });
  });

  it('waits for as long as it takes', async () => {
    const app = await openApp(saver(5));
    await app.ask();
    await app.restartAt('2027-06-01T12:00');
    expect((await app.child()).claims).toMatchObject([{ state: 'pending' }]);
  });
});

describe('goals', () => {
  const activeOf = async (app, index?) => (await app.child(index)).goals.map((goal) => goal.active);

  it('have one active for each child: the first, until the parent picks another', async () => {
    const app = await openApp([saver(0), saver(0, 'Noor')]);
    expect(await activeOf(app)).toEqual([true, false]);
    const [iceCream, film] = (await app.child()).goals;
    await chooseActiveGoal(app.device, film.id);
    await saveGoal(app.device, { ...iceCream, starCost: 9 });
    expect(await activeOf(app)).toEqual([false, true]);
    expect(await activeOf(app, 1)).toEqual([true, false]);
  });

  it('have the next take over when the active one is deleted', async () => {
    const app = await openApp(saver(0));
    await deleteGoal(app.device, (await app.child()).goals[0].id);
    expect((await app.child()).goals).toMatchObject([{ ...FILM, active: true }]);
  });

  it('decline their pending claim when deleted, and keep the ledger and earlier claims', async () => {
    const app = await openApp(saver(10));
    await app.spend();
    const { goalId } = await app.ask();
    const ledger = app.rows('StarLedger');
    await deleteGoal(app.device, goalId);
    expect(app.rows('RewardClaim').map((claim) => claim.state)).toEqual(['approved', 'declined']);
    expect(app.rows('StarLedger')).toEqual(ledger);
    expect(await app.stars()).toBe(5);
  });
});

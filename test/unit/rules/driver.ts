import { seedFamily } from '@/dev/seed/seedFamily';
import { agendaOf } from '@/domain/agenda';
import { dateAt } from '@/domain/calendar';
import { itemFor } from '@/domain/library';
import { periodAround } from '@/domain/reports';
import { planOf } from '@/domain/routines';
import { setDayOff, setPaused } from '@/services/children';
import { loadFamily } from '@/services/family';
import { launch } from '@/services/launch';
import { finishStep, startRun, undoStep } from '@/services/player';
import { syncReminders } from '@/services/reminders';
import { loadReport } from '@/services/reports';
import { approveClaim, askForReward } from '@/services/rewards';
import { saveRoutine } from '@/services/routines';
import { catchUp } from '@/services/write';
import { MILA, MORNING } from '@/test/support/mila';
import { createTestDevice } from '@/test/support/testDevice';

export const [MON, TUE, WED, THU, FRI, SAT, SUN] = [11, 12, 13, 14, 15, 16, 17].map(
  (day) => `2027-01-${day}`,
);
export const DAYS = { mon: 1, tue: 2, wed: 4, fri: 16, sun: 64, school: 31, weekend: 96, all: 127 };

/** Daily at 23:45 with no deadline, so its cutoff is at 02:45. */
export const LATE = { days: DAYS.all, startTime: '23:45', deadline: null };
export const ICE_CREAM = { rewardName: 'Ice cream', starCost: 5 };

/** Mila, with her morning routine changed, and any further routines as changes to that same one. */
export const milaWith = (...routines) => ({
  ...MILA,
  routines: routines.map((changes) => ({ ...MORNING, ...changes })),
});

/**
 * The app without its screens. It acts on the first child and their first routine unless told otherwise, and
 * a time without a date is on the day that the clock shows.
 */
class App {
  constructor(public device) {}

  now = () => this.device.clock.now();
  today = () => dateAt(this.now());
  rows = (table) => this.device.connection.rows(`SELECT * FROM ${table}`);

  /** Moves the clock and nothing else. */
  setClock(time) {
    if (time) this.device.setClock(/^\d\d:/.test(time) ? `${this.today()}T${time}` : time);
  }

  async openAt(time) {
    this.setClock(time);
    await catchUp(this.device);
  }

  async travelTo(zone) {
    setTimeZone(zone);
    await catchUp(this.device);
  }

  /** A cold start from the database file alone. */
  async restartAt(time) {
    this.setClock(time);
    const { connection, clock, newId } = this.device;
    this.device = { ...(await createTestDevice(undefined, connection.db.export())), newId };
    this.device.setClock(clock.now());
    return launch(this.device, 'en');
  }

  family = () => loadFamily(this.device);
  child = async (index = 0) => (await this.family()).children[index];
  stars = async () => (await this.child()).starBalance;
  ledger = () => this.rows('StarLedger ORDER BY rowid').map(({ reason, delta }) => [reason, delta]);
  activity = async (name) => (await this.family()).library.find((activity) => activity.name === name);
  newItem = async (name) => itemFor(await this.activity(name), this.device.newId());
  agenda = async (notifiedRoutineId?) => agendaOf(await this.child(), await this.family(), notifiedRoutineId);

  async routine(name?) {
    const routines = (await this.family()).children.flatMap((child) => child.routines);
    return routines.find((routine) => !name || routine.name === name);
  }

  edit = async (changes, name?) =>
    saveRoutine(this.device, { ...planOf(await this.routine(name)), ...changes });

  dayOff = async (excused = true) => setDayOff(this.device, (await this.child()).id, excused);
  pause = async () => setPaused(this.device, (await this.child()).id, true);
  resume = async () => setPaused(this.device, (await this.child()).id, false);

  runs = () => this.rows('RoutineRun ORDER BY date, startsAt, rowid');
  states = () => Object.fromEntries(this.runs().map((run) => [run.date, run.state]));
  run = (date = this.today()) => this.runs().find((run) => run.date === date);
  steps = (date = this.today()) =>
    this.rows('ItemResult ORDER BY position').filter((step) => step.runId === this.run(date).id);
  runningStep = () => this.rows("ItemResult WHERE state = 'running' ORDER BY startedAt DESC")[0];

  async start(time?, name?) {
    await this.openAt(time);
    const routineId = (await this.routine(name)).id;
    const run = this.runs().find((run) => run.routineId === routineId && run.date === this.today());
    return startRun(this.device, run.id);
  }

  done(time?) {
    this.setClock(time);
    return finishStep(this.device, this.runningStep(), 'done');
  }

  skip(time?) {
    this.setClock(time);
    return finishStep(this.device, this.runningStep(), 'skipped');
  }

  undo(time?) {
    this.setClock(time);
    return undoStep(this.device, this.rows('ItemResult ORDER BY doneAt DESC, position DESC')[0]);
  }

  /** Starts at one time, and taps Done on every step at another. */
  async play(from = '07:00', until = '07:20', name?) {
    await this.start(from, name);
    while (this.runningStep()) await this.done(until);
  }

  async playOn(...dates) {
    for (const date of dates) await this.play(`${date}T07:00`);
  }

  /** Asks for a reward, and gives the claim that then waits for it. */
  async ask(index = 0) {
    const goal = (await this.child()).goals[index];
    await askForReward(this.device, goal.id);
    return this.rows("RewardClaim WHERE state = 'pending'").find((claim) => claim.goalId === goal.id);
  }

  spend = async () => approveClaim(this.device, (await this.ask()).id);

  report = async (date = this.today(), unit = 'week') =>
    loadReport(this.device, (await this.child()).id, periodAround(date, unit));

  sync = () => syncReminders(this.device);
}

/** Installs the app and saves the children. Here a time without a date is on Monday 11 January 2027. */
export async function openApp(children = [MILA], time = '06:00') {
  const device = await createTestDevice(time);
  await launch(device, 'en');
  await seedFamily(device, [children].flat());
  return new App(device);
}

/** An app with a row in every table. */
export async function openUsedApp() {
  const app = await openApp({ ...MILA, goals: [ICE_CREAM] });
  await app.play();
  await app.ask();
  await app.sync();
  return app;
}

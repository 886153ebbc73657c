import { HOUR, localDate } from './calendar';
import { timesOn } from './timetable';

/** What a started run must be: its steps as they were at the start, and a stack of results. */
export class RunModel {
  results = [];
  missed = false;
  excused = false;

  constructor({ id, date }, plan, activities, now: number) {
    Object.assign(this, { id, date, childId: plan.childId, name: plan.name, ...timesOn(plan, date) });
    this.steps = plan.items.map(({ templateId, minutes, stars }) => ({
      ...activities.get(templateId),
      minutes,
      stars,
    }));
    this.startedAt = now;
    this.runningSince = now;
  }

  get isRunning() {
    return this.runningSince !== null;
  }

  get finishedAt() {
    return this.results.length === this.steps.length ? this.results.at(-1).doneAt : null;
  }

  get bonus() {
    return this.finishedAt !== null && this.finishedAt <= this.limitAt && !this.missed ? 2 : 0;
  }

  get stars() {
    return this.results.reduce((sum, result) => sum + result.starsAwarded, this.bonus);
  }

  passTime(now: number) {
    if (this.finishedAt === null && now > this.cutoffAt) this.missed = true;
    if (now > this.cutoffAt + HOUR) this.runningSince = null;
  }

  /** An abandoned run can be taken up again only after the clock was set back. */
  resume(now: number) {
    const open = (now >= this.startsAt - HOUR || localDate(now) >= this.date) && now <= this.cutoffAt + HOUR;
    if (!open || this.isRunning || this.excused || this.finishedAt !== null) return false;
    this.runningSince = now;
    return true;
  }

  finish(position: number, state: 'done' | 'skipped', now: number) {
    if (!this.isRunning || this.excused || position !== this.results.length) return false;
    const startedAt = this.runningSince;
    this.results.push({
      state,
      startedAt,
      doneAt: now,
      secondsTaken: state === 'done' ? Math.floor(Math.max(0, now - startedAt) / 1000) : null,
      starsAwarded: state === 'done' ? this.steps[position].stars : 0,
    });
    this.runningSince = this.finishedAt === null ? now : null;
    return true;
  }

  undo(position: number, balance: number, now: number) {
    if (this.excused || position !== this.results.length - 1) return 'ignored';
    if (this.missed || now > this.cutoffAt) return 'undoTooLate';
    if (this.results[position].starsAwarded + this.bonus > balance) return 'starsAlreadySpent';
    this.runningSince = this.results.pop().startedAt;
    return 'undone';
  }

  get row() {
    const { date, name, startsAt, limitAt, cutoffAt, startedAt, finishedAt } = this;
    const progress = finishedAt === null ? 'inProgress' : 'completed';
    const state = this.missed ? 'missed' : progress;
    const onTime = finishedAt === null ? null : Number(this.bonus > 0);
    const excused = Number(this.excused);
    return { date, name, startsAt, limitAt, cutoffAt, startedAt, finishedAt, state, onTime, excused };
  }

  get stepRows() {
    return this.steps.map((step, position) => {
      const startedAt = position === this.results.length ? this.runningSince : null;
      const state = startedAt === null ? 'pending' : 'running';
      const unfinished = { state, startedAt, doneAt: null, secondsTaken: null, starsAwarded: 0 };
      return { ...step, ...(this.results[position] ?? unfinished) };
    });
  }
}

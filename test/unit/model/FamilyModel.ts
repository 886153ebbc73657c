/** What the family did, kept beside the database. It takes ids from the app, and no stars or times. */
export class FamilyModel {
  leadMinutes = 5;
  activities = new Map();
  children = [];
  plans = [];
  startedRuns = [];
  goals = [];
  claims = [];

  child(childId: string) {
    return this.children.find((child) => child.id === childId);
  }

  get livePlans() {
    return this.plans.filter((plan) => plan.active && !this.child(plan.childId).paused);
  }

  get pendingClaims() {
    return this.claims.filter((claim) => claim.state === 'pending');
  }

  balanceOf(childId: string) {
    let balance = 0;
    for (const run of this.startedRuns) if (run.childId === childId) balance += run.stars;
    for (const claim of this.claims) {
      if (claim.childId === childId && claim.state === 'approved') balance -= claim.starCost;
    }
    return balance;
  }

  passTime(now: number) {
    for (const run of this.startedRuns) run.passTime(now);
  }

  removeChild(childId: string) {
    this.children = this.children.filter((child) => child.id !== childId);
    for (const list of ['plans', 'startedRuns', 'goals', 'claims']) {
      this[list] = this[list].filter((entry) => entry.childId !== childId);
    }
  }
}

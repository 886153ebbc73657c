/** Every table with all its rows, and the schema's version. */
export function dump({ connection }) {
  const tables = connection.rows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries([
    ['version', connection.rows('PRAGMA user_version')],
    ...tables.map(({ name }) => [name, connection.rows(`SELECT * FROM ${name} ORDER BY id`)]),
  ]);
}

function watch(owner, hook: string, failingIndex?: number): string[] {
  const seen = [];
  owner[hook] = (call: string) => {
    if (seen.push(call) - 1 === failingIndex) throw new Error(`Made to fail: ${call}`);
  };
  return seen;
}

/** Lists the SQL statements from now on, and fails the one at `failingIndex`. */
export const watchStatements = ({ connection }, failingIndex?: number) =>
  watch(connection, 'beforeStatement', failingIndex);

export const watchSchedulerCalls = ({ reminders }, failingIndex?: number) =>
  watch(reminders, 'beforeCall', failingIndex);

/** Names the call whose failure the app didn't survive. */
export async function failEach(calls: string[], check: (index: number) => Promise<void>) {
  expect(calls).not.toEqual([]);
  for (const [index, call] of [...calls].entries()) {
    try {
      await check(index);
    } catch (cause) {
      throw new Error(`With call ${index + 1} of ${calls.length} failing: ${call}`, { cause });
    }
  }
}

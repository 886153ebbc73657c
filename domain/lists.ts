export const sumOf = <T>(items: readonly T[], value: (item: T) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

export const sortedBy = <T>(items: readonly T[], rank: (item: T) => number): T[] =>
  [...items].sort((a, b) => rank(a) - rank(b));

export function groupedBy<T>(items: readonly T[], key: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const group = groups.get(key(item));
    if (group) group.push(item);
    else groups.set(key(item), [item]);
  }
  return groups;
}

export const withId = <T extends { id: string }>(
  items: readonly T[],
  id: string | null | undefined,
): T | undefined => items.find((item) => item.id === id);

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const reordered = [...items];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}

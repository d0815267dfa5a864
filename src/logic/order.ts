interface Ordered {
  id: string;
  sortOrder: number;
}

// The id settles equal places, so that the order of the input never matters.
export const bySortOrder = (a: Ordered, b: Ordered) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1);

export const nextSortOrder = (records: readonly Pick<Ordered, 'sortOrder'>[]) =>
  records.reduce((next, { sortOrder }) => Math.max(next, sortOrder + 1), 0);

/** Puts the named records in the given order, within the places they already hold. */
export function rearranged<T extends Ordered>(records: readonly T[], ids: readonly string[]): T[] {
  const held = new Map(records.map(({ id, sortOrder }) => [id, sortOrder]));
  const known = ids.filter((id) => held.has(id));
  const places = known.map((id) => held.get(id) ?? 0).sort((a, b) => a - b);
  const wanted = new Map(known.map((id, index) => [id, places[index]]));
  return records.map((record) => {
    const sortOrder = wanted.get(record.id) ?? record.sortOrder;
    return sortOrder === record.sortOrder ? record : { ...record, sortOrder };
  });
}

/** The ids to rearrange to move a record from one place in its group to another. */
export function movedOrder(group: readonly { id: string }[], from: number, to: number): string[] {
  const ids = group.slice(Math.min(from, to), Math.max(from, to) + 1).map(({ id }) => id);
  return from < to ? [...ids.slice(1), ...ids.slice(0, 1)] : [...ids.slice(-1), ...ids.slice(0, -1)];
}

/** The list without the value if it was there, and with it if it was not. */
export const toggled = <T>(list: readonly T[], value: T) =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];

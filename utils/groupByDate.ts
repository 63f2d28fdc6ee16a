import type { LocalDate } from '../types/time';

/** Each group keeps the order of `items`. */
export const groupByDate = <Item extends { date: LocalDate }>(items: Item[]): Map<LocalDate, Item[]> => {
  const groups = new Map<LocalDate, Item[]>();
  for (const item of items) {
    const group = groups.get(item.date);
    if (group) group.push(item);
    else groups.set(item.date, [item]);
  }
  return groups;
};

import type { LocalDate } from '../types/time';
import { groupByKey } from './groupByKey';

export const groupByDate = <Item extends { date: LocalDate }>(items: Item[]): Map<LocalDate, Item[]> =>
  groupByKey(items, (item) => item.date);

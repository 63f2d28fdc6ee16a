import { deleteHotFlash, listHotFlashes, writeHotFlashes } from '../../database/hotFlashes';
import type { HotFlash } from '../../types/journal';
import type { LocalDate } from '../../types/time';
import { getDatePart, getTimePart } from '../../utils/localDate';
import type { Services } from '../createServices';
import { getLocalNow } from '../getLocalNow';
import { assertLoggableDate } from './errors';

/** Oldest first. */
export const loadHotFlashes = (services: Services, date: LocalDate): Promise<HotFlash[]> =>
  services.database.read((sql) => listHotFlashes(sql, { startDate: date, endDate: date }));

/** Records a hot flash at the current time of day, on `date` or today. */
export const addHotFlash = (services: Services, date?: LocalDate): Promise<HotFlash> =>
  services.database.write(async (sql) => {
    const localNow = getLocalNow(services.clock);
    const hotFlash = {
      id: services.createId(),
      date: date ?? getDatePart(localNow),
      time: getTimePart(localNow),
    };
    assertLoggableDate(hotFlash.date, getDatePart(localNow));
    await writeHotFlashes(sql, [hotFlash]);
    return hotFlash;
  });

/** Corrects the time of a hot flash, or restores a removed one. */
export const saveHotFlash = (services: Services, hotFlash: HotFlash): Promise<void> =>
  services.database.write((sql) => writeHotFlashes(sql, [hotFlash]));

export const removeHotFlash = (services: Services, id: string): Promise<void> =>
  services.database.write((sql) => deleteHotFlash(sql, id));

import type { CoreFakes } from '../../test/fakes/core';
import { toInstant } from '../../utils/timeZone';
import { createBrowserStorage } from './createBrowserStorage';

/** Runs at real speed, at an offset from the real time. The offset and the zone survive a reload. */
export const createPreviewClock = (): CoreFakes['clock'] => {
  const storage = createBrowserStorage('clock');
  const browserTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const getTimeZone = () => storage.getItem('timeZone') ?? browserTimeZone;
  const setNow = (instant: number) => void storage.setItem('offset', String(instant - Date.now()));
  return {
    getNow: () => Date.now() + Number(storage.getItem('offset')),
    getTimeZone,
    setNow,
    setLocalTime: (dateTime) => setNow(toInstant(dateTime, getTimeZone())),
    setTimeZone: (zone) => void storage.setItem('timeZone', zone),
  };
};

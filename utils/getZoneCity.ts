import type { TimeZone } from '../types/time';

/** "America/New_York" gives "New York". */
export const getZoneCity = (zone: TimeZone): string =>
  zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

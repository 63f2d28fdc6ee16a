import { TEMPERATURE_LIMITS } from '../../constants/journal';
import type { Temperature } from '../../types/journal';
import type { TemperatureUnit } from '../../types/preferences';

export const isPlausibleTemperature = ({ value, unit }: Temperature): boolean =>
  value >= TEMPERATURE_LIMITS[unit].min && value <= TEMPERATURE_LIMITS[unit].max;

/** For charts. A stored temperature is never converted. */
export const convertTemperature = ({ value, unit }: Temperature, targetUnit: TemperatureUnit): number => {
  if (unit === targetUnit) return value;
  return targetUnit === 'celsius' ? (value - 32) / 1.8 : value * 1.8 + 32;
};

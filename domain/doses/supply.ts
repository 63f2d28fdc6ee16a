import type { DoseSlot } from '../../types/dose';
import type { Source, Supply } from '../../types/source';
import type { Instant } from '../../types/time';

/** Removes the floating-point error of fractional units, such as 0.1 mL. */
const roundUnits = (units: number): number => Math.round(units * 1e6) / 1e6;

export const countRemainingDoses = ({ remainingUnits, unitsPerDose }: Supply): number =>
  Math.floor(roundUnits(remainingUnits / unitsPerDose));

export const isSupplyLow = (supply: Supply | null): boolean =>
  supply !== null &&
  supply.refillAtDoseCount !== null &&
  countRemainingDoses(supply) <= supply.refillAtDoseCount;

export const usesSupply = ({ action }: DoseSlot): boolean => action !== 'remove';

/** The units that completing `slot` takes. The count never goes below zero. */
export const getConsumedUnits = ({ supply }: Source, slot: DoseSlot): number =>
  supply && usesSupply(slot) ? Math.min(supply.unitsPerDose, supply.remainingUnits) : 0;

export const setSupply = (source: Source, supply: Supply | null, now: Instant): Source => ({
  ...source,
  supply,
  supplyLowSince: isSupplyLow(supply) ? (source.supplyLowSince ?? now) : null,
});

export const addSupplyUnits = (source: Source, unitCount: number, now: Instant): Source => {
  const { supply } = source;
  if (!supply) return source;
  return setSupply(source, { ...supply, remainingUnits: roundUnits(supply.remainingUnits + unitCount) }, now);
};

// Usage: npx tsx dev/measureCycleEstimate.ts <file.csv>
// The CSV has the columns ClientID, CycleNumber and LengthofCycle.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { MIN_COUNTED_CYCLE_COUNT } from '../constants/cycle';
import { estimateCycleLength } from '../domain/cycle/estimateCycleLength';
import { getMean } from '../utils/statistics';

type CycleRow = { ClientID?: string; CycleNumber?: string; LengthofCycle?: string };

/** Each person's cycle lengths in order. A repeated cycle number counts once. */
const readHistories = (csvPath: string): number[][] => {
  const { data: rows } = Papa.parse<CycleRow>(readFileSync(csvPath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  const histories = new Map<string, Map<number, number>>();
  rows.forEach(({ ClientID, CycleNumber, LengthofCycle }, rowIndex) => {
    const [cycleNumber, lengthDays] = [Number(CycleNumber), Number(LengthofCycle)];
    if (!ClientID || !(cycleNumber > 0) || !(lengthDays > 0)) {
      throw new Error(`Line ${rowIndex + 2} needs a ClientID, and a positive CycleNumber and LengthofCycle`);
    }
    histories.set(
      ClientID,
      (histories.get(ClientID) ?? new Map<number, number>()).set(cycleNumber, lengthDays),
    );
  });
  return [...histories.values()].map((history) =>
    [...history].sort(([first], [second]) => first - second).map(([, lengthDays]) => lengthDays),
  );
};

const csvPath = process.argv[2];
if (!csvPath) throw new Error('Usage: npx tsx dev/measureCycleEstimate.ts <file.csv>');

const histories = readHistories(csvPath);
const targets = histories.flatMap((lengths) =>
  lengths
    .map((actualDays, index) => ({ actualDays, ...estimateCycleLength(lengths.slice(0, index)) }))
    .slice(MIN_COUNTED_CYCLE_COUNT),
);
const getTargetMean = (getValue: (target: (typeof targets)[number]) => number | boolean): number =>
  getMean(targets.map((target) => Number(getValue(target))));

console.table({
  people: histories.length,
  cycles: histories.flat().length,
  targets: targets.length,
  meanAbsoluteErrorDays: getTargetMean((target) => Math.abs(target.actualDays - target.lengthDays)).toFixed(
    2,
  ),
  fixed28ErrorDays: getTargetMean((target) => Math.abs(target.actualDays - 28)).toFixed(2),
  rangeCoveragePercent: (
    100 * getTargetMean(({ actualDays, minDays, maxDays }) => actualDays >= minDays && actualDays <= maxDays)
  ).toFixed(1),
  meanMarginDays: getTargetMean((target) => target.maxDays - target.lengthDays).toFixed(1),
  gapQuestionPercent: (100 * getTargetMean((target) => target.suspectedGapIndexes.length > 0)).toFixed(1),
});

export const getSum = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

export const getMean = (values: number[]): number => getSum(values) / values.length;

/** The nearest-rank quantile, which is always one of `values`. It is 0 for an empty list. */
export const getQuantile = (values: number[], fraction: number): number =>
  [...values].sort((a, b) => a - b)[Math.max(0, Math.ceil(values.length * fraction) - 1)] ?? 0;

export const getLowerMedian = (values: number[]): number => getQuantile(values, 0.5);

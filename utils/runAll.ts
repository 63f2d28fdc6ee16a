/** Runs the calls in order, even when one fails, then rejects with the first failure. */
export const runAll = async (calls: (() => Promise<unknown>)[]): Promise<void> => {
  const errors: unknown[] = [];
  for (const call of calls) await call().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
};

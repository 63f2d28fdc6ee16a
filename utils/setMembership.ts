/** A copy of `values` that contains `value` exactly if `isMember`. */
export const setMembership = <Value>(values: Value[], value: Value, isMember: boolean): Value[] => [
  ...values.filter((other) => other !== value),
  ...(isMember ? [value] : []),
];

import { useEffect, useState } from 'react';

/** Follows `value` once it has not changed for `delayMilliseconds`. */
export const useDebouncedValue = <Value>(value: Value, delayMilliseconds: number): Value => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
    return () => clearTimeout(timer);
  }, [value, delayMilliseconds]);
  return debouncedValue;
};

import { useEffect, useState } from 'react';

/** Follows `value` after `delayMs`. */
export function useDelayedValue<Value>(value: Value, delayMs: number): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    if (value === delayedValue) {
      return;
    }
    const timer = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayedValue, delayMs]);
  return delayedValue;
}

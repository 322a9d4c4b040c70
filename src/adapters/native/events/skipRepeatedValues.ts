/** Wraps `listener` so that it is not called with the value that it last received. */
export function skipRepeatedValues<Value>(listener: (value: Value) => void, initialValue?: Value) {
  let previousValue = initialValue;
  return (value: Value) => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
}

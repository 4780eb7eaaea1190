import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

/** Returns `value` as it was when it last stayed unchanged for `delayMillis`. */
export function useDebouncedValue<Value>(value: Value, delayMillis: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMillis), [delayMillis]);
  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);
  return debouncedValue;
}

import { useLocalSearchParams, useNavigation } from "expo-router";
import { useState } from "react";

/** As a `date` parameter or a selection: the current date, which advances at midnight. */
const TODAY = "today";

/**
 * Returns the date to show, which is unvalidated when it comes from the route's `date` parameter.
 * The selection is React state because `WindowedPager` needs it in the same render as a swipe.
 */
export function useSelectedDate(currentDate: string): { date: string; selectDate: (date: string) => void } {
  const navigation = useNavigation<{ setParams: (params: { date: undefined }) => void }>();
  const dateParameter = useLocalSearchParams<{ date?: string | string[] }>().date?.toString().trim();
  const [selection, setSelection] = useState(dateParameter || TODAY);
  const [previousDateParameter, setPreviousDateParameter] = useState(dateParameter);

  if (dateParameter !== previousDateParameter) {
    setPreviousDateParameter(dateParameter);
    if (dateParameter) setSelection(dateParameter);
  }
  // A selected date that is or becomes the current date advances from then on.
  if (selection === currentDate && !dateParameter) setSelection(TODAY);

  function selectDate(date: string): void {
    setSelection(date);
    // Clearing the parameter lets the same link take effect again.
    if (dateParameter) navigation.setParams({ date: undefined });
  }

  return { date: selection === TODAY ? currentDate : selection, selectDate };
}

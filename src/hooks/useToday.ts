import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getCalendarDate } from '../utils/calendarDate';

/** Returns the current calendar date, and renders again at local midnight. */
export function useToday(): string {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    function updateNow(): void {
      setNow(new Date());
    }
    const timer = setTimeout(
      updateNow,
      startOfTomorrow().getTime() - Date.now(),
    );
    // Timers are suspended in the background, where the timezone can also change.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return getCalendarDate(now);
}

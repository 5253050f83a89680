import { startOfDay } from 'date-fns/startOfDay';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the start of the local day. It updates at midnight and when the app resumes. */
export function useToday(): Date {
  const [todayTime, setTodayTime] = useState(() => startOfDay(Date.now()).getTime());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refreshToday = () => {
      setTodayTime(startOfDay(Date.now()).getTime());
      clearTimeout(timer);
      timer = setTimeout(refreshToday, startOfTomorrow().getTime() - Date.now());
    };
    refreshToday();
    // Timers stop in the background, and the clock or the time zone may change there.
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return useMemo(() => new Date(todayTime), [todayTime]);
}

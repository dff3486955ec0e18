import { useEffect, useState } from 'react';
import { addDays, type IsoDate, toLocalDate, toLocalInstant } from '@/lib/dates/calendar';
import type { AppServices } from '@/services/app-services';

/** The local date, updated at midnight and when the app returns to the foreground. */
export function useCurrentDate({ clock, lifecycle }: AppServices): IsoDate {
  const [date, setDate] = useState(() => toLocalDate(clock.getNow()));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function updateDate() {
      const now = clock.getNow();
      const today = toLocalDate(now);
      setDate(today);
      clearTimeout(timeout);
      timeout = setTimeout(updateDate, toLocalInstant(addDays(today, 1)).getTime() - now.getTime());
    }
    updateDate();
    const unsubscribe = lifecycle.subscribeToForeground(updateDate);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return date;
}

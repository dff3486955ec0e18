import type { TFunction } from 'i18next';
import { formatHoursAndMinutes } from '@/lib/dates/duration';

/** The zero or 24-hour warning for a stopped session, or null if all of its time counts. */
export function describeTimerWarning(
  roundedMinutes: number,
  addedMinutes: number,
  t: TFunction
): string | null {
  if (roundedMinutes === 0) return t('timer.warning.zero');
  if (addedMinutes === roundedMinutes) return null;
  return t('timer.warning.capped', { duration: formatHoursAndMinutes(addedMinutes) });
}

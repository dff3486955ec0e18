export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
export const MINUTE_RANGE = { minimum: 0, maximum: 59 };

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function splitDuration(totalMinutes: number): { hours: number; minutes: number } {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}

export function joinDuration(hours: number, minutes: number): number {
  return hours * MINUTES_PER_HOUR + minutes;
}

/** `h:mm`, zero included: for values that are being edited or summed. */
export function formatHoursAndMinutes(totalMinutes: number): string {
  const { hours, minutes } = splitDuration(totalMinutes);
  return `${hours}:${padTwoDigits(minutes)}`;
}

/** `h:mm`, or `0h` for zero. */
export function formatDuration(totalMinutes: number): string {
  return totalMinutes === 0 ? '0h' : formatHoursAndMinutes(totalMinutes);
}

/** `h:mm:ss` */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  return `${formatHoursAndMinutes(Math.floor(elapsedMs / MS_PER_MINUTE))}:${padTwoDigits(seconds)}`;
}

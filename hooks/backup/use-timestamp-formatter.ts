import { useLocalization } from '@/contexts/app-contexts';
import { type IsoTimestamp, toLocalDate } from '@/lib/dates/calendar';

/** Returns a function that formats a timestamp as "14 January 2027, 9:15". */
export function useTimestampFormatter() {
  const { formatDate, formatTime } = useLocalization();
  return (timestamp: IsoTimestamp) =>
    `${formatDate(toLocalDate(timestamp), 'fullDate')}, ${formatTime(timestamp)}`;
}

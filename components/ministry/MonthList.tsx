import { ListSection } from '@/components/ui/ListSection';
import { useStagedItems } from '@/hooks/use-staged-items';
import type { IsoMonth } from '@/lib/dates/calendar';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { MonthRow } from './MonthRow';

const ROW_BATCH_SIZE = 7;

interface MonthListProps {
  months: readonly MonthSummary[];
  onPress(month: IsoMonth): void;
}

/** Rows are keyed by their month of the year, so that another year updates them in place. */
export function MonthList({ months, onPress }: MonthListProps) {
  const stagedMonths = useStagedItems(months, ROW_BATCH_SIZE);
  return (
    <ListSection>
      {stagedMonths.map((summary) => (
        <MonthRow key={summary.month.slice(5)} summary={summary} onPress={onPress} />
      ))}
    </ListSection>
  );
}

import { memo, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/app-contexts';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useScaledSize } from '@/hooks/use-scaled-size';
import type { IsoDate } from '@/lib/dates/calendar';
import type { DayEntry } from '@/lib/ministry/day-entry';
import { addWeeks, listWeekDates } from '@/lib/ministry/week';
import { spacing } from '@/theme/tokens';
import { COMPACT_WEEK_MARGIN, DAY_CELL_MAX_FONT_SCALE, DayCell } from './DayCell';

/** The pager holds this many weeks on each side and is centred again when it reaches an end. */
const PAGES_PER_SIDE = 12;

/** Android reports a swipe only once it has settled, so quick swipes run ahead by a few pages. */
export const NEIGHBOUR_WEEK_COUNT = 3;

function WeekDays({ weekStart, entries }: { weekStart: IsoDate; entries: readonly DayEntry[] }) {
  const dates = useMemo(() => listWeekDates(weekStart), [weekStart]);
  return dates.map((date) => (
    <DayCell
      key={date}
      date={date}
      minutes={entries.find((entry) => entry.date === date)?.minutes}
      variant="week"
    />
  ));
}

interface WeekPageProps {
  currentWeek: IsoDate;
  offset: number;
  isVisible: boolean;
  /** Null for a page that is too far away to be drawn. */
  entries: readonly DayEntry[] | null;
}

const WeekPage = memo(function WeekPage({
  currentWeek,
  offset,
  isVisible,
  entries,
}: WeekPageProps) {
  const isCompact = useIsCompact();
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      style={[styles.page, isCompact && styles.compactPage]}
    >
      {entries && <WeekDays weekStart={addWeeks(currentWeek, offset)} entries={entries} />}
    </View>
  );
});

interface WeekPagerProps {
  currentWeek: IsoDate;
  weekOffset: number;
  entries: readonly DayEntry[];
  onOffsetChange(weekOffset: number): void;
}

export function WeekPager({ currentWeek, weekOffset, entries, onOffsetChange }: WeekPagerProps) {
  const { Pager } = useServices();
  const height = useScaledSize(78, DAY_CELL_MAX_FONT_SCALE);
  // The pages around the visible one follow in a background render.
  const settledOffset = useDeferredValue<number | null>(weekOffset, null);
  const hasDays = (offset: number) =>
    offset === weekOffset ||
    (settledOffset !== null && Math.abs(offset - settledOffset) <= NEIGHBOUR_WEEK_COUNT);
  const [centerOffset, setCenterOffset] = useState(weekOffset);
  if (Math.abs(weekOffset - centerOffset) >= PAGES_PER_SIDE) setCenterOffset(weekOffset);

  const firstOffset = centerOffset - PAGES_PER_SIDE;
  const offsets = Array.from({ length: 2 * PAGES_PER_SIDE + 1 }, (_, index) => firstOffset + index);

  return (
    <View style={[styles.frame, { height }]}>
      <Pager
        key={centerOffset}
        pageIndex={weekOffset - firstOffset}
        onPageChange={(pageIndex) => onOffsetChange(firstOffset + pageIndex)}
      >
        {offsets.map((offset) => (
          <WeekPage
            key={offset}
            currentWeek={currentWeek}
            offset={offset}
            isVisible={offset === weekOffset}
            entries={hasDays(offset) ? entries : null}
          />
        ))}
      </Pager>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -spacing.lg },
  page: { width: '100%', height: '100%', flexDirection: 'row', paddingHorizontal: spacing.lg - 2 },
  compactPage: { paddingHorizontal: COMPACT_WEEK_MARGIN },
});

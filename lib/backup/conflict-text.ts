import type { TFunction } from 'i18next';
import { formatDuration } from '@/lib/dates/duration';
import type { DayValues } from '@/lib/ministry/day-entry';

/** The time of `values`, followed by each further field in which `otherValues` differs. */
export function describeDayDifference(values: DayValues, otherValues: DayValues, t: TFunction) {
  const { minutes, creditMinutes, placements, studies, note } = values;
  return [
    formatDuration(minutes),
    creditMinutes !== otherValues.creditMinutes &&
      t('ministry.creditAmount', { duration: formatDuration(creditMinutes) }),
    placements !== otherValues.placements && t('ministry.placementCount', { count: placements }),
    studies !== otherValues.studies && t('ministry.studyCount', { count: studies }),
    note !== otherValues.note &&
      (note ? t('backup.merge.note', { note }) : t('backup.merge.noNote')),
  ]
    .filter(Boolean)
    .join(' · ');
}

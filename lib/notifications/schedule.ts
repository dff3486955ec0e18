import type { TFunction } from 'i18next';
import { formatChapterRanges } from '@/lib/reading/chapter-ranges';
import type { ReadingReminder } from '@/lib/reading/reminders';
import type { Locale } from '@/lib/settings/locale';

export interface ScheduledNotification {
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
}

const REMINDER_ID_PREFIX = 'reading-';

export function isReminderId(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX);
}

export function createReminderNotification(
  { date, triggerAt, chapters }: ReadingReminder,
  locale: Locale,
  t: TFunction
): ScheduledNotification {
  return {
    id: `${REMINDER_ID_PREFIX}${date}`,
    triggerAt,
    title: t('notifications.reminder.title'),
    body:
      chapters.length > 0
        ? formatChapterRanges(chapters, locale)
        : t('notifications.reminder.bodyWithoutChapters'),
  };
}

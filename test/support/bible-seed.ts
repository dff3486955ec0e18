import { toLocalDate } from '@/lib/dates/calendar';
import type { BadgeCode } from '@/lib/quiz/badges';
import { getAssignment } from '@/lib/reading/assignment';
import type { BookCode, ChapterReference } from '@/lib/reading/books';
import { formatChapterRanges } from '@/lib/reading/chapter-ranges';
import { DEFAULT_PLAN_CHOICES, type PlanChoices } from '@/lib/reading/plan';
import { loadAchievements } from '@/services/quiz/achievement-service';
import { recordRound } from '@/services/quiz/quiz-service';
import { savePlan } from '@/services/reading/plan-service';
import { changeReadMarks, loadReadingProgress } from '@/services/reading/progress-service';
import type { ServiceContext } from '@/services/service-context';

export function toChapters(bookCode: BookCode, ...chapters: number[]): ChapterReference[] {
  return chapters.map((chapter) => ({ bookCode, chapter }));
}

export function seedPlan(context: ServiceContext, choices: Partial<PlanChoices> = {}) {
  return savePlan(context, { ...DEFAULT_PLAN_CHOICES, ...choices });
}

export function seedReads(context: ServiceContext, chapters: readonly ChapterReference[]) {
  return changeReadMarks(context, { chapters, isRead: true });
}

/** A finished round of four questions. */
export function seedRound(context: ServiceContext, bookCode: BookCode, chapter: number, score = 4) {
  return recordRound(context, { id: context.createId(), bookCode, chapter, score, total: 4 });
}

export function readProgress({ database }: ServiceContext) {
  return database.read(loadReadingProgress);
}

/** Today's chapters as English ranges. */
export async function readAssignment(context: ServiceContext): Promise<string> {
  const { plan, reads } = await readProgress(context);
  const assignment = getAssignment(plan, reads, toLocalDate(context.clock.getNow()));
  return formatChapterRanges(assignment?.chapters ?? [], 'en');
}

export function readAchievements({ database, clock }: ServiceContext) {
  return database.read((sql) => loadAchievements(sql, toLocalDate(clock.getNow())));
}

export async function readStoredBadgeCodes(context: ServiceContext): Promise<BadgeCode[]> {
  const { badges } = await readAchievements(context);
  return badges.filter((badge) => badge.earnedAt !== null).map((badge) => badge.code);
}

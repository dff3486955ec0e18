import { toLocalDate } from '@/lib/dates/calendar';
import type { QuizAttempt } from '@/lib/quiz/attempt';
import type { BadgeCode } from '@/lib/quiz/badges';
import { calculatePoints } from '@/lib/quiz/points';
import type { ChapterReference } from '@/lib/reading/books';
import type { Locale } from '@/lib/settings/locale';
import { upsertRow } from '@/services/database/rows';
import type { ServiceContext } from '@/services/service-context';
import { getSettings } from '@/services/settings/settings-repository';
import { awardNewBadges } from './achievement-service';
import { getAttempt, hasScoringAttempt } from './attempt-repository';
import type { QuestionBank } from './question-bank';

/** `id` is created when the round starts, so that a repeated submission is recognized. */
type FinishedRound = Pick<QuizAttempt, 'id' | 'bookCode' | 'chapter' | 'score' | 'total'>;

export interface RoundResult {
  attempt: QuizAttempt;
  newBadges: BadgeCode[];
}

/** Only the first round on a chapter in a cycle awards points. A known `id` changes nothing. */
export function recordRound(
  { database, clock }: ServiceContext,
  round: FinishedRound
): Promise<RoundResult> {
  return database.write(['quiz'], async (sql) => {
    const storedAttempt = await getAttempt(sql, round.id);
    if (storedAttempt) return { attempt: storedAttempt, newBadges: [] };

    const now = clock.getNow();
    const { currentCycle: cycle } = await getSettings(sql);
    const isReplay = await hasScoringAttempt(sql, cycle, round);
    const attempt: QuizAttempt = {
      ...round,
      cycle,
      isReplay,
      pointsAwarded: calculatePoints(round.score, isReplay),
      takenAt: now.toISOString(),
      takenDate: toLocalDate(now),
    };
    await upsertRow(sql, 'quizAttempts', ['id'], attempt);
    return { attempt, newBadges: await awardNewBadges(sql, now) };
  });
}

/** The members of `chapters` that have questions in `locale`, in the same order. */
export async function filterChaptersWithQuestions(
  questionBank: QuestionBank,
  locale: Locale,
  chapters: readonly ChapterReference[]
): Promise<ChapterReference[]> {
  const matchingChapters: ChapterReference[] = [];
  for (const reference of chapters) {
    const questions = await questionBank.loadQuestions(locale, reference.bookCode);
    if (questions.some(({ chapter }) => chapter === reference.chapter)) {
      matchingChapters.push(reference);
    }
  }
  return matchingChapters;
}

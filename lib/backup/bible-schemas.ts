import { z } from 'zod';
import { toLocalDate, toLocalInstant } from '@/lib/dates/calendar';
import { isMemorialPassageId, MEMORIAL_PASSAGES } from '@/lib/memorial/schedule';
import { BADGE_CODES } from '@/lib/quiz/badges';
import { calculatePoints } from '@/lib/quiz/points';
import { isBookCode, isValidChapter } from '@/lib/reading/books';
import { formatPassage } from '@/lib/reading/passage';
import { MAX_PLAN_LENGTH_DAYS, MIN_PLAN_LENGTH_DAYS, PLAN_TYPES } from '@/lib/reading/plan';
import { LOCALES } from '@/lib/settings/locale';
import {
  countSchema,
  createNullableSchema,
  cycleSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from './field-schemas';

const bookCodeSchema = z.string().refine(isBookCode);

export const readingPlanSchema = z
  .object({
    id: idSchema,
    type: z.enum(PLAN_TYPES),
    lengthDays: z.int().min(MIN_PLAN_LENGTH_DAYS).max(MAX_PLAN_LENGTH_DAYS),
    startDate: dateSchema,
    bookOrder: z.array(bookCodeSchema),
    active: z.boolean(),
    savedAt: timestampSchema.optional(),
  })
  .transform((plan) => ({
    ...plan,
    savedAt: plan.savedAt ?? toLocalInstant(plan.startDate).toISOString(),
  }));

export const chapterReadSchema = z
  .object({
    cycle: cycleSchema,
    bookCode: bookCodeSchema,
    chapter: z.int(),
    readAt: timestampSchema,
  })
  .refine(isValidChapter, { path: ['chapter'] });

export const quizAttemptSchema = z
  .object({
    id: idSchema,
    bookCode: bookCodeSchema,
    chapter: z.int(),
    cycle: cycleSchema,
    score: countSchema,
    total: z.int().min(3).max(5),
    pointsAwarded: z.int(),
    isReplay: z.boolean(),
    takenAt: timestampSchema,
    takenDate: dateSchema.optional(),
  })
  .refine(isValidChapter, { path: ['chapter'] })
  .refine(({ score, total }) => score <= total, { path: ['score'] })
  .refine(
    ({ score, isReplay, pointsAwarded }) => pointsAwarded === calculatePoints(score, isReplay),
    { path: ['pointsAwarded'] }
  )
  .transform((attempt) => ({
    ...attempt,
    takenDate: attempt.takenDate ?? toLocalDate(attempt.takenAt),
  }));

/** Null for a badge that is not earned, which is not stored. */
export const badgeSchema = z
  .object({ code: z.enum(BADGE_CODES), earnedAt: createNullableSchema(timestampSchema) })
  .transform(({ code, earnedAt }) => (earnedAt === null ? null : { code, earnedAt }));

function findPassageId(reference: string | undefined): string | undefined {
  return MEMORIAL_PASSAGES.find((passage) =>
    LOCALES.some((locale) => formatPassage(passage, locale) === reference)
  )?.id;
}

/** A `reference` ("Mark 14:3-9") can replace `passageId`. Null for an unread passage. */
export const memorialReadSchema = z
  .object({
    year: z.int(),
    passageId: z.string().optional(),
    reference: z.string().optional(),
    readAt: createNullableSchema(timestampSchema),
  })
  .transform(({ year, passageId, reference, readAt }) =>
    readAt === null
      ? null
      : { year, passageId: passageId ?? findPassageId(reference) ?? '', readAt }
  )
  .refine((read) => read === null || isMemorialPassageId(read.passageId), { path: ['passageId'] });

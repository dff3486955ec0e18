import { z } from 'zod';
import { MINUTES_PER_DAY } from '@/lib/dates/duration';
import { MAX_NOTE_LENGTH, PLACEMENTS_RANGE, STUDIES_RANGE } from '@/lib/ministry/day-entry';
import { AUXILIARY_GOAL_HOURS, GOAL_HOURS_RANGE, ROLES, type Role } from '@/lib/ministry/roles';
import {
  MAX_DECLARED_MINUTES,
  MAX_REMARKS_LENGTH,
  REPORTED_STUDIES_RANGE,
} from '@/lib/reports/monthly-report';
import type { TimerSession } from '@/lib/timer/timer-session';
import {
  countSchema,
  createNullableSchema,
  createRangeSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  monthSchema,
  optionalUpdatedAtSchema,
  timestampSchema,
} from './field-schemas';

const dayMinutesSchema = countSchema.max(MINUTES_PER_DAY);

export const dayEntrySchema = z.object({
  date: dateSchema,
  minutes: dayMinutesSchema,
  creditMinutes: dayMinutesSchema.default(0),
  placements: createRangeSchema(PLACEMENTS_RANGE),
  studies: createRangeSchema(STUDIES_RANGE),
  note: createTextSchema(MAX_NOTE_LENGTH),
  updatedAt: timestampSchema,
});

export const monthlyReportSchema = z.object({
  month: monthSchema,
  declaredMinutes: countSchema.max(MAX_DECLARED_MINUTES).default(0),
  creditCountsInFull: z.boolean().default(false),
  participatedWithoutActivity: z.boolean().default(false),
  confirmedStudies: createNullableSchema(createRangeSchema(REPORTED_STUDIES_RANGE)),
  remarks: createTextSchema(MAX_REMARKS_LENGTH),
  sentAt: createNullableSchema(timestampSchema),
  sentParticipated: createNullableSchema(z.boolean()),
  sentMinutes: createNullableSchema(countSchema),
  sentCreditMinutes: createNullableSchema(countSchema),
  sentPlacements: createNullableSchema(countSchema),
  sentStudies: createNullableSchema(countSchema),
  updatedAt: optionalUpdatedAtSchema,
});

const GOAL_HOURS_SCHEMAS: Record<Role, z.ZodType> = {
  publisher: z.literal(0),
  auxiliary: z.literal(AUXILIARY_GOAL_HOURS),
  regular: createRangeSchema(GOAL_HOURS_RANGE),
  special: createRangeSchema(GOAL_HOURS_RANGE),
};

export const roleSettingSchema = z
  .object({
    id: idSchema,
    role: z.enum(ROLES),
    fromMonth: monthSchema,
    monthlyGoalHours: z.int(),
    isSingleMonthOverride: z.boolean(),
    updatedAt: optionalUpdatedAtSchema,
  })
  .refine(
    ({ role, monthlyGoalHours }) => GOAL_HOURS_SCHEMAS[role].safeParse(monthlyGoalHours).success,
    { path: ['monthlyGoalHours'] }
  );

const sessionFieldsSchema = z.object({
  id: idSchema,
  state: z.enum(['running', 'paused', 'stopped']),
  startedAt: timestampSchema,
  accumulatedMs: countSchema,
  lastResumedAt: createNullableSchema(timestampSchema),
  roundedMinutes: createNullableSchema(countSchema),
  targetDate: dateSchema,
  committedAt: timestampSchema.nullish(),
  addedMinutes: createNullableSchema(dayMinutesSchema),
  needsReview: z.boolean().default(false),
});

/**
 * A stopped session without the `committedAt` key counts as added to its day already. Reading it
 * as uncommitted would add its minutes a second time.
 */
function completeSession(fields: z.output<typeof sessionFieldsSchema>): TimerSession {
  if (fields.state !== 'stopped' || fields.committedAt !== undefined) {
    return { ...fields, committedAt: fields.committedAt ?? null };
  }
  return {
    ...fields,
    lastResumedAt: null,
    committedAt: fields.startedAt,
    addedMinutes: fields.addedMinutes ?? Math.min(fields.roundedMinutes ?? 0, MINUTES_PER_DAY),
  };
}

const activeOrStoppedSessionSchema = sessionFieldsSchema
  .transform(completeSession)
  .refine(({ state, lastResumedAt }) => (state === 'running') === (lastResumedAt !== null), {
    path: ['lastResumedAt'],
  })
  .refine(({ state, roundedMinutes }) => (state === 'stopped') === (roundedMinutes !== null), {
    path: ['roundedMinutes'],
  })
  .refine(({ state, committedAt }) => committedAt === null || state === 'stopped', {
    path: ['committedAt'],
  })
  .refine(({ committedAt, addedMinutes }) => (committedAt === null) === (addedMinutes === null), {
    path: ['addedMinutes'],
  });

/** Null for an idle session, which holds no time and is not stored. */
export const timerSessionSchema = z.discriminatedUnion('state', [
  activeOrStoppedSessionSchema,
  z.object({ state: z.literal('idle') }).transform(() => null),
]);

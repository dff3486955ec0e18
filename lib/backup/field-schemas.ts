import { z } from 'zod';
import type { IntegerRange } from '@/lib/numbers/parse-integer';

export const idSchema = z.string().min(1);
export const dateSchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const countSchema = z.int().min(0);
export const cycleSchema = z.int().min(1);

/** Also accepts a space for the `T` and an offset without a colon. */
const anyOffsetTimestampSchema = z
  .string()
  .overwrite((value) => value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true }));

/** Outputs UTC with milliseconds, because timestamps are compared as strings. */
export const timestampSchema = z.union([
  z.iso.datetime({ precision: z.TimePrecision.Millisecond }),
  anyOffsetTimestampSchema.transform((value) => new Date(value).toISOString()),
]);

/** A record without `updatedAt` loses every merge conflict. */
export const optionalUpdatedAtSchema = timestampSchema.default('1970-01-01T00:00:00.000Z');

export function createRangeSchema({ minimum, maximum }: IntegerRange) {
  return z.int().min(minimum).max(maximum);
}

/** A missing or null text is read as empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .nullish()
    .transform((text) => text ?? '');
}

/** A missing field is read as null. */
export function createNullableSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

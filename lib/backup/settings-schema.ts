import { z } from 'zod';
import { LOCALES } from '@/lib/settings/locale';
import {
  APPEARANCES,
  MAX_NAME_LENGTH,
  READER_FONT_SIZE_RANGE,
  ROUNDING_STEPS,
  type Settings,
} from '@/lib/settings/settings';
import {
  createNullableSchema,
  createRangeSchema,
  createTextSchema,
  cycleSchema,
} from './field-schemas';

export const settingsSchema: z.ZodType<Settings> = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  locale: createNullableSchema(z.enum(LOCALES)),
  appearance: z.enum(APPEARANCES).default('system'),
  roundingMinutes: z.literal(ROUNDING_STEPS),
  reminderEnabled: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  iconId: z.string().default('default'),
  readerFontSize: createRangeSchema(READER_FONT_SIZE_RANGE).default(18),
  currentCycle: cycleSchema,
  reportIncludesPlacements: z.boolean().default(true),
  reportIncludesPublisherHours: z.boolean().default(true),
  earlierTotalsAnsweredYear: createNullableSchema(z.int()),
  onboardingCompleted: z.boolean().default(true),
});

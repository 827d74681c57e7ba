import { z } from 'zod';

import { findAllergen } from '@/domain/dictionary/allergens';

import { labelRowSchema } from '../cli/labelRow';

const allergenIdsSchema = z.array(
  z.string().refine((id) => findAllergen(id) !== undefined, {
    error: ({ input }) => `${String(input)} is not an allergen id`,
  }),
);

const expectedSchema = z.object({
  additive_terms: z.array(z.string()),
  declared_allergens: allergenIdsSchema,
  implied_allergens: allergenIdsSchema.default([]),
  precautionary_allergens: allergenIdsSchema.default([]),
});

export const evaluationRowSchema = labelRowSchema.extend({
  expected: expectedSchema.optional(),
  /** Maps a misread term in `text` to the intended one. */
  corrections: z.record(z.string(), z.string()).default({}),
});

export type ExpectedValues = z.infer<typeof expectedSchema>;
export type EvaluationRow = z.infer<typeof evaluationRowSchema>;

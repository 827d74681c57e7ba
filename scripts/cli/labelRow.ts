import { z } from 'zod';

import { MAX_LABEL_TEXT_LENGTH } from '@/domain/label/labelTextLimit';

export const labelRowSchema = z.object({
  id: z.union([z.string(), z.number()], 'expected a string or a number'),
  text: z.string().max(MAX_LABEL_TEXT_LENGTH),
});

export type LabelRow = z.infer<typeof labelRowSchema>;

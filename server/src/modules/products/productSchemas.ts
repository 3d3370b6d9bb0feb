import { z } from 'zod';
import { responseIdSchema } from '../../http/schemas.js';

export const examProductSchema = z
  .object({
    id: responseIdSchema,
    code: z.string(),
    title: z.string(),
    durationMin: z.int(),
    paperBased: z.boolean(),
  })
  .meta({ id: 'ExamProduct' });

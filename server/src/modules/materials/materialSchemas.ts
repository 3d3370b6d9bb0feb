import { z } from 'zod';
import { responseIdSchema, responseTimestampSchema } from '../../http/schemas.js';

export const materialSchema = z
  .object({
    id: responseIdSchema,
    examId: responseIdSchema,
    title: z.string(),
    fileUrl: z
      .string()
      .meta({ description: 'Relative to the API address. It requires the bearer token.' }),
    mime: z.string(),
    sizeBytes: z.int().nullable(),
    availableAt: responseTimestampSchema.nullable(),
  })
  .meta({ id: 'Material' });
export type Material = z.infer<typeof materialSchema>;

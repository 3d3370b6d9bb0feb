import { z } from 'zod';
import { resultKind } from '../../db/schema/index.js';
import { responseIdSchema, responseTimestampSchema } from '../../http/schemas.js';

export const resultSchema = z
  .object({
    id: responseIdSchema,
    candidateId: responseIdSchema,
    candidateName: z.string(),
    seatNumber: z.int().optional().meta({ description: 'Absent for trainers.' }),
    kind: z.enum(resultKind.enumValues),
    score: z.int(),
    passMark: z.int(),
    passed: z.boolean(),
    publishedAt: responseTimestampSchema,
  })
  .meta({ id: 'Result' });
export type CandidateResult = z.infer<typeof resultSchema>;

import { z } from 'zod';

export const bulkAssignmentResultSchema = z
  .object({
    assignedCount: z.int(),
    shortfallCount: z.int().meta({ description: 'Candidates for whom no voucher was available.' }),
  })
  .meta({ id: 'BulkAssignmentResult' });
export type BulkAssignmentResult = z.infer<typeof bulkAssignmentResultSchema>;

import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

const MAX_RECIPIENT_COUNT = 500;

export const recipientSelectionSchema = z.object({
  candidateIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_RECIPIENT_COUNT)
    .optional()
    .meta({ description: "Defaults to all of the exam's non-registered candidates." }),
});

export const queuedMailSchema = z
  .object({ queuedCount: z.int(), skippedCount: z.int() })
  .meta({ id: 'QueuedMail' });
export type QueuedMail = z.infer<typeof queuedMailSchema>;

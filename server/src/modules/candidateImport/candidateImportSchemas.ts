import { z } from 'zod';
import { uploadedFileSchema } from '../../http/requestBody.js';
import { createListSchema, createNameSchema, emailSchema } from '../../http/schemas.js';
import { candidateSchema } from '../candidates/candidateSchemas.js';
import { bulkAssignmentResultSchema } from '../vouchers/voucherSchemas.js';
import { MAX_LIST_ROWS, TOO_MANY_ROWS_MESSAGE } from './listLimits.js';

const inviteeSchema = z
  .object({ name: createNameSchema("Enter the candidate's name."), email: emailSchema })
  .meta({ id: 'Invitee' });
export type Invitee = z.infer<typeof inviteeSchema>;

export const invitationBatchSchema = z
  .object({
    candidates: z
      .array(inviteeSchema)
      .min(1, 'Add at least one candidate.')
      .max(MAX_LIST_ROWS, TOO_MANY_ROWS_MESSAGE),
    assignVouchers: z
      .boolean()
      .optional()
      .meta({ description: 'Also assigns available vouchers to the new candidates.' }),
  })
  .meta({ id: 'InvitationBatch' });
export type InvitationBatch = z.infer<typeof invitationBatchSchema>;

export const invitationBatchResultSchema = z
  .object({
    items: z.array(candidateSchema).meta({ description: 'The candidates that were added.' }),
    skippedCount: z.int().meta({ description: 'Repeated and already invited addresses.' }),
    vouchers: bulkAssignmentResultSchema.optional(),
  })
  .meta({ id: 'InvitationBatchResult' });
export type InvitationBatchResult = z.infer<typeof invitationBatchResultSchema>;

export const listTextSchema = z.object({ text: z.string() });
export const listFileSchema = z.object({ file: uploadedFileSchema });

const previewItemSchema = z
  .object({
    line: z.int(),
    name: z.string(),
    email: z.string(),
    status: z.enum(['valid', 'duplicate', 'invalid']),
    message: z.string().optional().meta({ description: 'Why the item is invalid.' }),
    duplicateOfLine: z
      .int()
      .optional()
      .meta({ description: 'Absent for a duplicate of an already invited candidate.' }),
  })
  .meta({ id: 'ListPreviewItem' });
export type PreviewItem = z.infer<typeof previewItemSchema>;

export const listPreviewSchema = createListSchema(previewItemSchema);

import { z } from 'zod';
import { answerSheetStatus } from '../../db/schema/index.js';
import { uploadedFileSchema, type UploadLimit } from '../../http/requestBody.js';
import {
  idParamsSchema,
  idSchema,
  responseIdSchema,
  responseTimestampSchema,
} from '../../http/schemas.js';

export const MAX_PAGE_COUNT = 20;

export const PAGE_UPLOAD_LIMIT: UploadLimit = {
  maxBytes: 10 * 1024 * 1024,
  tooLargeMessage: 'This photo is too large. The limit is 10 MB.',
};

export const answerSheetPageSchema = z
  .object({ id: responseIdSchema, fileUrl: z.string(), thumbnailUrl: z.string() })
  .meta({ id: 'AnswerSheetPage' });
export type AnswerSheetPage = z.infer<typeof answerSheetPageSchema>;

export const answerSheetSchema = z
  .object({
    id: responseIdSchema,
    candidateId: responseIdSchema,
    status: z.enum(answerSheetStatus.enumValues),
    submittedAt: responseTimestampSchema.nullable(),
    pages: z.array(answerSheetPageSchema),
  })
  .meta({ id: 'AnswerSheet' });
export type AnswerSheet = z.infer<typeof answerSheetSchema>;

export const pageParamsSchema = idParamsSchema.extend({ pageId: idSchema });

export const pageUploadSchema = z.object({
  id: idSchema.optional().meta({ description: 'A retry with the same id adds no second page.' }),
  file: uploadedFileSchema,
});
export type PageUpload = z.infer<typeof pageUploadSchema>;

export const pageOrderSchema = z.object({ pageIds: z.array(idSchema).max(MAX_PAGE_COUNT) });

export const submissionSchema = z.object({
  pageCount: z.int().min(0).max(MAX_PAGE_COUNT).optional().meta({
    description: 'The count that the user confirmed. A sheet with another count is refused.',
  }),
});

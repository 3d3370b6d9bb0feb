import { z } from 'zod';
import {
  idSchema,
  notesSchema,
  responseIdSchema,
  responseTimestampSchema,
  timestampSchema,
} from '../../http/schemas.js';

export const closeoutInputSchema = z
  .object({
    operationId: idSchema,
    actualStart: timestampSchema,
    actualEnd: timestampSchema,
    irregularities: notesSchema.default(''),
    incident: z.boolean(),
    incidentNotes: notesSchema.default('').meta({
      description: 'Required for an incident, unless the exam has a timestamped incident note.',
    }),
    signatureConfirmed: z
      .boolean()
      .refine(Boolean, 'Confirm that the report is complete and true.'),
  })
  .refine(({ actualStart, actualEnd }) => actualEnd > actualStart, {
    path: ['actualEnd'],
    message: 'The end must be after the start.',
  })
  .meta({ id: 'CloseoutInput' });
export type CloseoutInput = z.infer<typeof closeoutInputSchema>;

const closeoutReportSchema = z
  .object({
    id: responseIdSchema,
    examId: responseIdSchema,
    operationId: responseIdSchema,
    actualStart: responseTimestampSchema,
    actualEnd: responseTimestampSchema,
    irregularities: z.string(),
    incident: z.boolean(),
    incidentNotes: z.string(),
    submittedBy: responseIdSchema.nullable(),
    submittedByName: z.string(),
    submittedAt: responseTimestampSchema,
  })
  .meta({ id: 'CloseoutReport' });
export type CloseoutReport = z.infer<typeof closeoutReportSchema>;

export const closeoutSchema = closeoutReportSchema
  .extend({ addenda: z.array(closeoutReportSchema) })
  .meta({
    id: 'Closeout',
    description: 'The report that closed the exam. addenda holds the later reports, oldest first.',
  });
export type Closeout = z.infer<typeof closeoutSchema>;

import { z } from 'zod';
import {
  idSchema,
  notesSchema,
  responseIdSchema,
  responseTimestampSchema,
  timestampSchema,
} from '../../http/schemas.js';

export const incidentNoteInputSchema = z
  .object({
    operationId: idSchema,
    text: notesSchema.min(1, 'Describe what happened.'),
    recordedAt: timestampSchema,
  })
  .meta({ id: 'IncidentNoteInput' });
export type IncidentNoteInput = z.infer<typeof incidentNoteInputSchema>;

export const incidentNoteSchema = z
  .object({
    operationId: responseIdSchema,
    examId: responseIdSchema,
    text: z.string(),
    recordedAt: responseTimestampSchema,
    recordedByName: z.string(),
    isAddendum: z.boolean().meta({ description: 'True when the note arrived after the closeout.' }),
  })
  .meta({ id: 'IncidentNote' });
export type IncidentNote = z.infer<typeof incidentNoteSchema>;

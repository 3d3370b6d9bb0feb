import { z } from 'zod';
import { examEventType } from '../../db/schema/index.js';
import { responseTimestampSchema } from '../../http/schemas.js';
import { attendanceSchema } from '../candidates/candidateSchemas.js';

const historyEntryTypeSchema = z
  .enum([
    ...examEventType.enumValues,
    'started',
    'attendance_marked',
    'attendance_refused',
    'attendance_corrected',
  ])
  .meta({ id: 'HistoryEntryType' });

export const historyEntrySchema = z
  .object({
    id: z.string(),
    type: historyEntryTypeSchema,
    actorName: z.string().nullable().meta({
      description: 'Null for the back office, the automatic start and self-registration.',
    }),
    attendance: attendanceSchema.optional(),
    itemCount: z.int().meta({ description: 'The number of candidates, vouchers or notes.' }),
    subjectNames: z.array(z.string()),
    firstEventAt: responseTimestampSchema,
    lastEventAt: responseTimestampSchema,
  })
  .meta({ id: 'HistoryEntry', description: 'One event, or a run of the same event by one actor.' });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

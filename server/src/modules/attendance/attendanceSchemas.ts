import { z } from 'zod';
import { attendanceErrorCode, attendanceOutcome } from '../../db/schema/index.js';
import {
  idSchema,
  responseIdSchema,
  responseTimestampSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { formatCount } from '../../utils/text.js';
import { attendanceSchema } from '../candidates/candidateSchemas.js';

const MAX_UPDATE_COUNT = 2000;

const attendanceUpdateSchema = z
  .object({
    operationId: idSchema,
    previousOperationId: idSchema
      .nullable()
      .default(null)
      .meta({ description: 'The update that the client showed for this candidate before.' }),
    candidateId: idSchema,
    attendance: z.enum(['present', 'absent'], 'Choose Present or Absent.'),
    recordedAt: timestampSchema,
  })
  .meta({ id: 'AttendanceUpdate' });
export type AttendanceUpdate = z.infer<typeof attendanceUpdateSchema>;

export const attendanceBatchSchema = z.object({
  updates: z
    .array(attendanceUpdateSchema)
    .min(1, 'Mark at least one candidate.')
    .max(MAX_UPDATE_COUNT, `Send at most ${formatCount(MAX_UPDATE_COUNT, 'mark')} at a time.`),
});

const attendanceConflictSchema = z
  .object({
    operationId: responseIdSchema.nullable(),
    recordedByName: z.string().nullable(),
    recordedAt: responseTimestampSchema.nullable(),
  })
  .meta({
    id: 'AttendanceConflict',
    description:
      'The update that marked the candidate present. Send its `operationId` as `previousOperationId` to replace it.',
  });

export const attendanceResultSchema = z
  .object({
    operationId: responseIdSchema,
    candidateId: responseIdSchema,
    outcome: z.enum(attendanceOutcome.enumValues),
    attendance: attendanceSchema.optional(),
    attendanceOperationId: responseIdSchema.nullish(),
    conflict: attendanceConflictSchema.optional(),
    error: z
      .object({ code: z.enum(attendanceErrorCode.enumValues), message: z.string() })
      .optional(),
  })
  .meta({
    id: 'AttendanceResult',
    description:
      "`attendance` and `attendanceOperationId` are the candidate's values after the whole request. They are absent when the exam has no such candidate.",
  });
export type AttendanceResult = z.infer<typeof attendanceResultSchema>;

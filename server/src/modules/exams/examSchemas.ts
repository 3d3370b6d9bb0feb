import { z } from 'zod';
import { examStatus } from '../../db/schema/index.js';
import { cursorSchema } from '../../http/pagination.js';
import { responseIdSchema, responseTimestampSchema, searchSchema } from '../../http/schemas.js';
import { examProductSchema } from '../products/productSchemas.js';
import { actionWindowsSchema } from './examPolicySchemas.js';

const examFilterSchema = z
  .enum(['upcoming', 'pending_approval', 'approved', 'started', 'past', 'completed'])
  .meta({ id: 'ExamFilter' });
export type ExamFilter = z.infer<typeof examFilterSchema>;

export const examListQuerySchema = z.object({
  filter: examFilterSchema.default('upcoming'),
  search: searchSchema
    .optional()
    .meta({ description: 'Matches product title or code, room, venue, proctor or trainer.' }),
  cursor: cursorSchema,
});
export type ExamListQuery = z.infer<typeof examListQuerySchema>;

export const examCountsSchema = z
  .object({
    upcoming: z.int(),
    pending_approval: z.int(),
    approved: z.int(),
    started: z.int(),
    past: z.int(),
    completed: z.int(),
  })
  .meta({ id: 'ExamCounts' });
export type ExamCounts = z.infer<typeof examCountsSchema>;

const examBaseSchema = z.object({
  id: responseIdSchema,
  status: z.enum(examStatus.enumValues).meta({ id: 'ExamStatus' }),
  startAt: responseTimestampSchema,
  durationMin: z.int(),
  registrationDeadline: responseTimestampSchema,
  candidateCount: z.int(),
  needsProctor: z.boolean().meta({
    description: "True, for managers only, when an open exam's proctor has left the center.",
  }),
});

export const examSummarySchema = examBaseSchema
  .extend({ productTitle: z.string(), roomName: z.string() })
  .meta({ id: 'ExamSummary' });
export type ExamSummary = z.infer<typeof examSummarySchema>;

const examDayCountsSchema = z.object({
  presentCount: z.int(),
  absentCount: z.int(),
  submittedSheetCount: z.int(),
  materialCount: z.int(),
  incidentNoteCount: z.int(),
  maxExtraTimeMin: z.int(),
});

export const examDetailSchema = examBaseSchema
  .extend({
    centerId: responseIdSchema,
    roomId: responseIdSchema,
    productId: responseIdSchema,
    proctorId: responseIdSchema.nullable(),
    trainerId: responseIdSchema.nullable(),
    createdBy: responseIdSchema.nullable(),
    endAt: responseTimestampSchema,
    timezone: z.string(),
    rejectionReason: z.string().nullable(),
    product: examProductSchema,
    venue: z.object({ id: responseIdSchema, name: z.string(), addressLine: z.string() }),
    room: z.object({ id: responseIdSchema, name: z.string(), capacity: z.int() }),
    proctorName: z.string().nullable(),
    trainerName: z.string().nullable(),
    registeredCount: z.int(),
    examDay: examDayCountsSchema.optional().meta({ description: 'Absent for trainers.' }),
    actionWindows: actionWindowsSchema,
  })
  .meta({ id: 'Exam' });
export type ExamDetail = z.infer<typeof examDetailSchema>;

import { z } from 'zod';
import {
  attendanceStatus,
  idDocumentType,
  mailFailureReason,
  outboxKind,
  outboxStatus,
} from '../../db/schema/index.js';
import { responseIdSchema, responseTimestampSchema } from '../../http/schemas.js';

export const idDocumentTypeSchema = z
  .enum(idDocumentType.enumValues, 'Choose an ID document.')
  .meta({ id: 'IdDocumentType' });
export const attendanceSchema = z.enum(attendanceStatus.enumValues).meta({ id: 'Attendance' });

const mailDeliverySchema = z
  .object({
    kind: z.enum(outboxKind.enumValues),
    status: z.enum(outboxStatus.enumValues),
    failureReason: z.enum(mailFailureReason.enumValues).nullable(),
  })
  .meta({
    id: 'MailDelivery',
    description: 'An invitation or reminder that SMTP has not accepted.',
  });

export const candidateSchema = z
  .object({
    id: responseIdSchema,
    examId: responseIdSchema,
    name: z.string(),
    registered: z.boolean(),
    registeredAt: responseTimestampSchema.nullable(),
    invitedAt: responseTimestampSchema.nullable(),
    lastReminderAt: responseTimestampSchema.nullable(),
    nextReminderAt: responseTimestampSchema.nullable(),
    reminderCount: z.int(),
    delivery: mailDeliverySchema.nullable(),
    email: z.string().optional(),
    idDocType: idDocumentTypeSchema.nullish(),
    idDocLast4: z.string().nullish(),
    seatNumber: z.int().optional(),
    extraTimeMin: z.int().optional(),
    voucherId: responseIdSchema.nullish(),
    voucherCode: z.string().nullish(),
    attendance: attendanceSchema.optional(),
    attendanceOperationId: responseIdSchema.nullish(),
  })
  .meta({
    id: 'Candidate',
    description: 'An optional field is absent when the viewer may not see it.',
  });
export type RosterCandidate = z.infer<typeof candidateSchema>;

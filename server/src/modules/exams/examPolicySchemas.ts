import { z } from 'zod';
import { responseTimestampSchema } from '../../http/schemas.js';

const disabledReasonSchema = z
  .enum([
    'exam_not_approved',
    'exam_not_approved_in_time',
    'exam_already_approved',
    'exam_rejected',
    'exam_cancelled',
    'exam_not_started',
    'exam_started',
    'exam_not_closed_out',
    'exam_closed_out',
    'registration_closed',
    'results_hidden_by_center',
    'results_hidden_by_awarding_body',
  ])
  .meta({ id: 'DisabledReason' });
export type DisabledReason = z.infer<typeof disabledReasonSchema>;

const actionWindowSchema = z
  .object({
    disabledReason: disabledReasonSchema.optional(),
    opensAt: responseTimestampSchema.optional(),
    closesAt: responseTimestampSchema.optional(),
    closedReason: disabledReasonSchema.optional(),
  })
  .meta({
    id: 'ActionWindow',
    description:
      'Disabled when disabledReason is set. Otherwise allowed from opensAt, and disabled for closedReason from closesAt.',
  });
export type ActionWindow = z.infer<typeof actionWindowSchema>;

export const actionWindowsSchema = z
  .object({
    changeStaff: actionWindowSchema,
    changeDeadline: actionWindowSchema,
    reschedule: actionWindowSchema,
    cancel: actionWindowSchema,
    bookAgain: actionWindowSchema,
    assignVouchers: actionWindowSchema,
    unassignVouchers: actionWindowSchema,
    viewHistory: actionWindowSchema,
    invite: actionWindowSchema,
    remind: actionWindowSchema,
    editCandidates: actionWindowSchema,
    registerCandidates: actionWindowSchema,
    changeSeating: actionWindowSchema,
    printMaterial: actionWindowSchema,
    markAttendance: actionWindowSchema,
    noteIncidents: actionWindowSchema,
    viewAnswerSheets: actionWindowSchema,
    editAnswerSheets: actionWindowSchema,
    closeOut: actionWindowSchema,
    viewCloseout: actionWindowSchema,
    viewResults: actionWindowSchema,
  })
  .partial()
  .meta({ id: 'ActionWindows', description: 'An action that the viewer never has is absent.' });
export type ActionWindows = z.infer<typeof actionWindowsSchema>;
export type ExamAction = keyof ActionWindows;

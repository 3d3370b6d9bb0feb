import { z } from 'zod';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import type { CloseoutInput } from '../../store/queueStore';
import { notesSchema } from '../../utils/validation';
import { resolveClockTime } from './closeoutTimes';

/** The values of the fields that the user has not set. */
export interface CloseoutDefaults {
  startTime: string;
  endTime: string;
  incident: boolean;
}

interface CloseoutFormContext {
  exam: Schemas['Exam'];
  defaults: CloseoutDefaults;
  hasIncidentNotes: boolean;
}

function createTimeSchema(
  defaultTime: string,
  scheduledAt: string,
  timeZone: string,
): z.ZodType<string> {
  return z
    .string()
    .default(defaultTime)
    .transform(clockTime => resolveClockTime(clockTime, scheduledAt, timeZone))
    .pipe(z.string(i18next.t('closeout.errors.skippedTime')));
}

export function createCloseoutFormSchema({
  exam,
  defaults,
  hasIncidentNotes,
}: CloseoutFormContext): z.ZodType<CloseoutInput> {
  return z
    .object({
      startTime: createTimeSchema(defaults.startTime, exam.startAt, exam.timezone),
      endTime: createTimeSchema(defaults.endTime, exam.endAt, exam.timezone),
      irregularities: notesSchema,
      incident: z.boolean().default(defaults.incident),
      incidentNotes: notesSchema,
      signatureConfirmed: z
        .boolean()
        .refine(Boolean, i18next.t('closeout.errors.signatureRequired')),
    })
    .refine(({ startTime, endTime }) => endTime > startTime, {
      path: ['endTime'],
      message: i18next.t('closeout.errors.endBeforeStart'),
    })
    .refine(
      ({ incident, incidentNotes }) => !incident || incidentNotes !== '' || hasIncidentNotes,
      {
        path: ['incidentNotes'],
        message: i18next.t('closeout.errors.incidentNotesRequired'),
      },
    )
    .transform(({ startTime, endTime, incidentNotes, ...report }) => ({
      ...report,
      actualStart: startTime,
      actualEnd: endTime,
      incidentNotes: report.incident ? incidentNotes : '',
    }));
}

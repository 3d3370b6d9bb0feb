import { z } from 'zod';
import {
  idSchema,
  responseIdSchema,
  responseTimestampSchema,
  timestampSchema,
} from '../../http/schemas.js';

const MAX_DURATION_MIN = 1440;
const DURATION_MESSAGE = 'Enter a duration of 1 to 1,440 minutes.';

/** A duration in a query string or command-line argument. */
export const durationTextSchema = z.coerce
  .number<number>(DURATION_MESSAGE)
  .int()
  .min(1)
  .max(MAX_DURATION_MIN);

const timeSlotSchema = z.object({
  startAt: timestampSchema,
  durationMin: z.int(DURATION_MESSAGE).min(1).max(MAX_DURATION_MIN),
});

const editableFieldsSchema = timeSlotSchema.extend({
  roomId: idSchema,
  proctorId: idSchema.meta({ description: 'The user id of a proctor or manager of the center.' }),
  trainerId: idSchema.nullish().meta({ description: 'The user id of a trainer of the center.' }),
  registrationDeadline: timestampSchema,
});

export const bookingSchema = editableFieldsSchema.extend({
  id: idSchema.optional().meta({ description: 'A retry with the same id books nothing twice.' }),
  productId: idSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

export const examChangesSchema = editableFieldsSchema.partial();
export type ExamChanges = z.infer<typeof examChangesSchema>;

const availabilityQuerySchema = timeSlotSchema.extend({
  durationMin: durationTextSchema,
  excludedExamId: idSchema.optional().meta({ description: 'The exam that is being edited.' }),
});
export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;

export const roomAvailabilityQuerySchema = availabilityQuerySchema.extend({ roomId: idSchema });
export type RoomAvailabilityQuery = z.infer<typeof roomAvailabilityQuerySchema>;

export const proctorAvailabilityQuerySchema = availabilityQuerySchema.extend({
  proctorId: idSchema,
});
export type ProctorAvailabilityQuery = z.infer<typeof proctorAvailabilityQuerySchema>;

const bookedExamSchema = z
  .object({
    id: responseIdSchema,
    productTitle: z.string(),
    roomName: z.string(),
    startAt: responseTimestampSchema,
    endAt: responseTimestampSchema,
  })
  .meta({ id: 'BookedExam' });
export type BookedExam = z.infer<typeof bookedExamSchema>;

export const roomAvailabilitySchema = z
  .object({
    isFree: z.boolean(),
    exams: z.array(bookedExamSchema).meta({ description: "The room's exams on that local day." }),
    freeStartTimes: z.array(responseTimestampSchema).meta({
      description: 'The nearest bookable starts on that day. Empty when `isFree` is true.',
    }),
  })
  .meta({ id: 'RoomAvailability' });
export type RoomAvailability = z.infer<typeof roomAvailabilitySchema>;

export const proctorAvailabilitySchema = z
  .object({
    overlappingExams: z.array(bookedExamSchema).meta({ description: 'At this center only.' }),
    isBookedAtOtherCenter: z.boolean(),
  })
  .meta({ id: 'ProctorAvailability' });
export type ProctorAvailability = z.infer<typeof proctorAvailabilitySchema>;

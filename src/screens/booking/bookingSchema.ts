import { z } from 'zod';
import type { TimeSlot } from '../../hooks/queries/useBooking';
import i18next from '../../i18n';
import type { RequestBody } from '../../services/api/types';
import { parseLocalDateTime, type LocalDateTime } from '../../utils/time';
import { createPositiveIntegerSchema } from '../../utils/validation';

export interface BookingValues {
  productId: string;
  startAt: LocalDateTime;
  durationMin: string;
  venueId: string;
  roomId: string;
  proctorId: string;
  trainerId: string | null;
  registrationDeadline: LocalDateTime;
  /** While false, `registrationDeadline` follows `startAt`. */
  hasCustomDeadline: boolean;
}

export type Booking = RequestBody<'POST /centers/{id}/exams'>;

const MAX_DURATION_MIN = 1440;

const durationSchema = createPositiveIntegerSchema(
  MAX_DURATION_MIN,
  i18next.t('booking.errors.duration', { max: MAX_DURATION_MIN }),
);

function createTimestampSchema(timeZone: string): z.ZodType<string> {
  return z
    .object({ date: z.string(), time: z.string() })
    .transform(localDateTime => parseLocalDateTime(localDateTime, timeZone))
    .pipe(z.string(i18next.t('booking.errors.skippedTime')));
}

/** Checks that the form is complete. The booking rules are the server's. */
export function createBookingSchema(timeZone: string): z.ZodType<Booking> {
  return z
    .object({
      productId: z.string().min(1, i18next.t('booking.errors.product')),
      startAt: createTimestampSchema(timeZone),
      durationMin: durationSchema,
      venueId: z.string().min(1, i18next.t('booking.errors.venue')),
      roomId: z.string().min(1, i18next.t('booking.errors.room')),
      proctorId: z.string().min(1, i18next.t('booking.errors.proctor')),
      trainerId: z.string().nullable(),
      registrationDeadline: createTimestampSchema(timeZone),
    })
    .transform(({ venueId: _venueId, ...booking }) => booking);
}

/** Returns undefined while the start or the duration is invalid. */
export function parseTimeSlot(values: BookingValues, timeZone: string): TimeSlot | undefined {
  return z
    .object({ startAt: createTimestampSchema(timeZone), durationMin: durationSchema })
    .safeParse(values).data;
}

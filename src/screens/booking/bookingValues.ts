import type { Schemas } from '../../services/api/types';
import { findOnlyItem } from '../../utils/findOnlyItem';
import moment from '../../utils/moment';
import { listActiveMembers } from '../../utils/staff';
import { HOUR_MS, toLocalDateTime, type LocalDateTime } from '../../utils/time';
import type { BookingOptions } from './bookingOptions';
import type { BookingValues } from './bookingSchema';

const MIN_LEAD_TIME_MS = 48 * HOUR_MS;
const DEFAULT_START_TIME = '09:00';

export function getEarliestStart(timeZone: string, nowMs: number): LocalDateTime {
  return toLocalDateTime(nowMs + MIN_LEAD_TIME_MS, timeZone);
}

/** Returns the first start at `time` that is still bookable after an hour spent in the form. */
function getFirstBookableStart(time: string, timeZone: string, nowMs: number): LocalDateTime {
  const earliestStart = getEarliestStart(timeZone, nowMs + HOUR_MS);
  const day = moment.utc(earliestStart.date).add(time > earliestStart.time ? 0 : 1, 'day');
  return { date: day.format('YYYY-MM-DD'), time };
}

function getDefaultDeadline({ date, time }: LocalDateTime, timeZone: string): LocalDateTime {
  const deadline = moment.tz(`${date}T${time}`, timeZone).subtract(1, 'day');
  return toLocalDateTime(deadline.valueOf(), timeZone);
}

export function getStartValues(
  { hasCustomDeadline }: BookingValues,
  startAt: LocalDateTime,
  timeZone: string,
): Partial<BookingValues> {
  return hasCustomDeadline
    ? { startAt }
    : { startAt, registrationDeadline: getDefaultDeadline(startAt, timeZone) };
}

export function getProductValues(
  product: Schemas['ExamProduct'] | undefined,
): Pick<BookingValues, 'productId' | 'durationMin'> {
  return { productId: product?.id ?? '', durationMin: String(product?.durationMin ?? '') };
}

export function getVenueValues(
  venue: Schemas['Venue'] | undefined,
): Pick<BookingValues, 'venueId' | 'roomId'> {
  return { venueId: venue?.id ?? '', roomId: findOnlyItem(venue?.rooms ?? [])?.id ?? '' };
}

/** A room or staff member that `options` no longer has is left unselected. */
export function getExamValues(exam: Schemas['Exam'], options: BookingOptions): BookingValues {
  const venue = options.venues.find(({ id }) => id === exam.venue.id);
  return {
    productId: exam.productId,
    startAt: toLocalDateTime(exam.startAt, exam.timezone),
    durationMin: String(exam.durationMin),
    venueId: venue?.id ?? '',
    roomId: venue?.rooms.find(({ id }) => id === exam.roomId)?.id ?? '',
    proctorId: options.proctors.find(({ userId }) => userId === exam.proctorId)?.userId ?? '',
    trainerId: options.trainers.find(({ userId }) => userId === exam.trainerId)?.userId ?? null,
    registrationDeadline: toLocalDateTime(exam.registrationDeadline, exam.timezone),
    hasCustomDeadline: true,
  };
}

/** Preselects each field that has a single option. */
function getDefaultSelections({
  products,
  venues,
  proctors,
}: BookingOptions): Omit<BookingValues, 'startAt' | 'registrationDeadline' | 'hasCustomDeadline'> {
  const proctor = findOnlyItem(listActiveMembers(proctors, 'proctor')) ?? findOnlyItem(proctors);
  return {
    ...getProductValues(findOnlyItem(products)),
    ...getVenueValues(findOnlyItem(venues)),
    proctorId: proctor?.userId ?? '',
    trainerId: null,
  };
}

/** The replacement of a cancelled or rejected exam keeps its date while that is bookable. */
function getDefaultStart(
  templateExam: Schemas['Exam'] | undefined,
  timeZone: string,
  nowMs: number,
): LocalDateTime {
  if (!templateExam) {
    return getFirstBookableStart(DEFAULT_START_TIME, timeZone, nowMs);
  }
  const templateStart = toLocalDateTime(templateExam.startAt, timeZone);
  const firstStart = getFirstBookableStart(templateStart.time, timeZone, nowMs);
  const isReplacement = templateExam.status === 'cancelled' || templateExam.status === 'rejected';
  return isReplacement && templateStart.date > firstStart.date ? templateStart : firstStart;
}

export function getNewBookingValues(
  options: BookingOptions,
  templateExam: Schemas['Exam'] | undefined,
  nowMs: number,
): BookingValues {
  const templateValues = templateExam && getExamValues(templateExam, options);
  const startAt = getDefaultStart(templateExam, options.timeZone, nowMs);
  return {
    ...(templateValues ?? getDefaultSelections(options)),
    startAt,
    registrationDeadline: getDefaultDeadline(startAt, options.timeZone),
    hasCustomDeadline: false,
  };
}

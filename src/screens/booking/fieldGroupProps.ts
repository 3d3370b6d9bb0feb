import type { TimeSlot } from '../../hooks/queries/useBooking';
import type { Form } from '../../hooks/useForm';
import type { BookingOptions } from './bookingOptions';
import type { BookingValues } from './bookingSchema';

export interface FieldGroupProps {
  form: Form<BookingValues>;
  options: BookingOptions;
  /** Undefined while the start or the duration is invalid. */
  timeSlot: TimeSlot | undefined;
  isDisabled?: boolean;
}

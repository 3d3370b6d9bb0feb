import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormLayout from '../../components/FormLayout';
import Notice from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useUpdateExam } from '../../hooks/queries/useBooking';
import { useForm } from '../../hooks/useForm';
import type { Schemas } from '../../services/api/types';
import { formatTimeZoneName } from '../../utils/time';
import BookingFields from './BookingFields';
import type { BookingOptions } from './bookingOptions';
import { createBookingSchema, type Booking } from './bookingSchema';
import { getExamValues } from './bookingValues';

const SCHEDULE_FIELDS = ['startAt', 'durationMin', 'roomId'] as const;
const EDITABLE_FIELDS = [
  ...SCHEDULE_FIELDS,
  'proctorId',
  'trainerId',
  'registrationDeadline',
] as const;

interface EditExamFormProps {
  exam: Schemas['Exam'];
  options: BookingOptions;
}

export default function EditExamForm({ exam, options }: EditExamFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const examUpdate = useUpdateExam(exam.id);
  const initialValues = getExamValues(exam, options);
  // The form shows "None" for a trainer who has left the center, which is a change to save.
  const [storedValues] = useState({ ...initialValues, trainerId: exam.trainerId });
  const form = useForm({
    initialValues,
    schema: createBookingSchema(exam.timezone),
    onSubmit: saveChanges,
  });

  function isChanged(fieldName: (typeof EDITABLE_FIELDS)[number]): boolean {
    return JSON.stringify(form.values[fieldName]) !== JSON.stringify(storedValues[fieldName]);
  }

  /** Sends only changed fields, so a colleague's change to another field is kept. */
  async function saveChanges(booking: Booking): Promise<void> {
    const changedEntries = EDITABLE_FIELDS.filter(isChanged).map(
      name => [name, booking[name]] as const,
    );
    await examUpdate.mutateAsync(Object.fromEntries(changedEntries));
    showMessage(t('booking.edit.success'));
    navigation.goBack();
  }

  const willNotifyCandidates = exam.candidateCount > 0 && SCHEDULE_FIELDS.some(isChanged);
  return (
    <FormLayout
      form={form}
      title={t('booking.edit.title')}
      subtitle={t('booking.timeZone', { zoneName: formatTimeZoneName(exam.timezone) })}
      submitLabel={t('booking.edit.submit')}
      footer={willNotifyCandidates && <Notice message={t('booking.edit.candidatesNotified')} />}
    >
      <BookingFields form={form} options={options} exam={exam} />
    </FormLayout>
  );
}

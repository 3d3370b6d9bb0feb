import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormLayout from '../../components/FormLayout';
import Notice from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useBookExam } from '../../hooks/queries/useBooking';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { getServerTime } from '../../store/clockStore';
import { createId } from '../../utils/createId';
import { formatTimeZoneName } from '../../utils/time';
import BookingFields from './BookingFields';
import type { BookingOptions } from './bookingOptions';
import { createBookingSchema } from './bookingSchema';
import { getNewBookingValues } from './bookingValues';

interface BookExamFormProps {
  options: BookingOptions;
  templateExam?: Schemas['Exam'];
}

export default function BookExamForm({ options, templateExam }: BookExamFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'BookExam'>['navigation']>();
  const { showMessage } = useSnackbar();
  const examBooking = useBookExam(options.centerId);
  const [examId] = useState(createId);
  const form = useForm({
    initialValues: getNewBookingValues(options, templateExam, getServerTime()),
    schema: createBookingSchema(options.timeZone),
    async onSubmit(booking) {
      await examBooking.mutateAsync({ ...booking, id: examId });
      showMessage(t('booking.book.success'));
      navigation.replace('ExamDetail', { examId });
    },
  });

  return (
    <FormLayout
      form={form}
      title={t('booking.book.title')}
      subtitle={t('booking.timeZone', { zoneName: formatTimeZoneName(options.timeZone) })}
      submitLabel={t('booking.book.submit')}
    >
      {templateExam && templateExam.candidateCount > 0 && (
        <Notice message={t('booking.book.candidatesNotCopied')} />
      )}
      <BookingFields form={form} options={options} />
    </FormLayout>
  );
}

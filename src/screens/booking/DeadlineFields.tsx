import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/DateTimeField';
import FormField from '../../components/FormField';
import Row from '../../components/Row';
import { getServerTime } from '../../store/clockStore';
import { toLocalDateTime, type LocalDateTime } from '../../utils/time';
import FieldColumn from './FieldColumn';
import type { FieldGroupProps } from './fieldGroupProps';

export default function DeadlineFields({
  form,
  options: { timeZone },
  isDisabled,
}: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const deadline = form.getFieldProps('registrationDeadline');
  const pickerProps = { timeZone, isDisabled, hasError: Boolean(deadline.error) };
  const today = toLocalDateTime(getServerTime(), timeZone).date;
  const examDate = form.values.startAt.date;

  function changeDeadline(registrationDeadline: LocalDateTime): void {
    form.updateValues({ registrationDeadline, hasCustomDeadline: true });
  }

  return (
    <FormField
      error={deadline.error}
      hint={form.values.hasCustomDeadline ? undefined : t('booking.fields.defaultDeadlineHint')}
    >
      <Row align="flex-end" canWrap>
        <FieldColumn baseWidth={190}>
          <DateTimeField
            {...pickerProps}
            mode="date"
            label={t('booking.fields.deadline')}
            icon={CalendarDays}
            value={deadline.value.date}
            minimumDate={today}
            maximumDate={examDate >= today ? examDate : undefined}
            onChange={date => changeDeadline({ ...deadline.value, date })}
          />
        </FieldColumn>
        <FieldColumn baseWidth={84}>
          <DateTimeField
            {...pickerProps}
            mode="time"
            label={t('booking.fields.deadlineTime')}
            value={deadline.value.time}
            onChange={time => changeDeadline({ ...deadline.value, time })}
          />
        </FieldColumn>
      </Row>
    </FormField>
  );
}

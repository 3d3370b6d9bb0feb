import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import SelectField from '../../components/SelectField';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import { formatMinutes } from '../../utils/time';
import { parseTimeSlot } from './bookingSchema';
import { getProductValues } from './bookingValues';
import DeadlineFields from './DeadlineFields';
import type { FieldGroupProps } from './fieldGroupProps';
import RoomFields from './RoomFields';
import StaffFields from './StaffFields';
import TimeFields from './TimeFields';
import { useFieldLocks } from './useFieldLocks';

interface BookingFieldsProps extends Pick<FieldGroupProps, 'form' | 'options'> {
  /** The exam that is being edited. Its action windows lock fields. */
  exam?: Schemas['Exam'];
}

export default function BookingFields({ form, options, exam }: BookingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const locks = useFieldLocks(exam);
  const timeSlot = parseTimeSlot(form.values, options.timeZone);
  const groupProps = {
    form,
    options,
    timeSlot: timeSlot && { ...timeSlot, excludedExamId: exam?.id },
  };

  function selectProduct(productId: string): void {
    form.updateValues(getProductValues(options.products.find(({ id }) => id === productId)));
  }

  return (
    <>
      {locks.explanation ? <Notice message={locks.explanation} /> : null}
      <SelectField
        {...form.getFieldProps('productId')}
        label={t('booking.fields.product')}
        options={options.products.map(product => ({
          value: product.id,
          label: product.title,
          description: joinWithDots(product.code, formatMinutes(product.durationMin)),
        }))}
        isDisabled={exam !== undefined}
        onChange={selectProduct}
      />
      <TimeFields {...groupProps} isDisabled={locks.isScheduleLocked} />
      <RoomFields {...groupProps} isDisabled={locks.isScheduleLocked} />
      <StaffFields {...groupProps} isDisabled={locks.isStaffLocked} />
      <DeadlineFields {...groupProps} isDisabled={locks.isDeadlineLocked} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '../../components/OptionSheet';
import Row from '../../components/Row';
import SelectField from '../../components/SelectField';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import { getMemberName } from './bookingOptions';
import FieldColumn from './FieldColumn';
import type { FieldGroupProps } from './fieldGroupProps';
import ProctorClashNotice from './ProctorClashNotice';

export default function StaffFields({
  form,
  options,
  timeSlot,
  isDisabled,
}: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const proctor = options.proctors.find(({ userId }) => userId === form.values.proctorId);

  function toOption(member: Schemas['StaffMember']): SelectOption<string> {
    return {
      value: member.userId,
      label: getMemberName(member),
      description: joinWithDots(t(`common.roles.${member.role}`), member.email),
    };
  }

  return (
    <>
      <Row align="flex-start" canWrap>
        <FieldColumn baseWidth={170}>
          <SelectField
            {...form.getFieldProps('proctorId')}
            label={t('common.roles.proctor')}
            options={options.proctors.map(toOption)}
            isDisabled={isDisabled}
          />
        </FieldColumn>
        <FieldColumn baseWidth={150}>
          <SelectField
            {...form.getFieldProps('trainerId')}
            label={t('booking.fields.trainer')}
            options={[
              { value: null, label: t('booking.fields.noTrainer') },
              ...options.trainers.map(toOption),
            ]}
            isDisabled={isDisabled}
          />
        </FieldColumn>
      </Row>
      {proctor && timeSlot && (
        <ProctorClashNotice proctor={proctor} timeSlot={timeSlot} timeZone={options.timeZone} />
      )}
    </>
  );
}

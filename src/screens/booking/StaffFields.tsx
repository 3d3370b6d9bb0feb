import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '../../components/OptionSheet';
import Row from '../../components/Row';
import SelectField from '../../components/SelectField';
import type { Schemas } from '../../services/api/types';
import { getMemberName } from '../../utils/staff';
import { joinWithDots } from '../../utils/text';
import FieldColumn from './FieldColumn';
import type { FieldGroupProps } from './fieldGroupProps';
import ProctorClashNotice from './ProctorClashNotice';

const MIN_FIELD_WIDTH = 160;
const AVERAGE_CHARACTER_WIDTH = 9;
const FIELD_PADDING_WIDTH = 58;

/** A long name takes a row of its own instead of wrapping in half a row. */
function estimateFieldWidth(member: Schemas['StaffMember'] | undefined): number {
  const nameLength = member ? getMemberName(member).length : 0;
  return Math.max(MIN_FIELD_WIDTH, FIELD_PADDING_WIDTH + nameLength * AVERAGE_CHARACTER_WIDTH);
}

export default function StaffFields({
  form,
  options,
  timeSlot,
  isDisabled,
}: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const proctor = options.proctors.find(({ userId }) => userId === form.values.proctorId);
  const trainer = options.trainers.find(({ userId }) => userId === form.values.trainerId);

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
        <FieldColumn baseWidth={estimateFieldWidth(proctor)}>
          <SelectField
            {...form.getFieldProps('proctorId')}
            label={t('common.roles.proctor')}
            options={options.proctors.map(toOption)}
            isDisabled={isDisabled}
          />
        </FieldColumn>
        <FieldColumn baseWidth={estimateFieldWidth(trainer)}>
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useProctorAvailability, type TimeSlot } from '../../hooks/queries/useBooking';
import type { Schemas } from '../../services/api/types';
import { getMemberName } from '../../utils/staff';
import { formatTimeRange } from '../../utils/time';

interface ProctorClashNoticeProps {
  proctor: Schemas['StaffMember'];
  timeSlot: TimeSlot;
  timeZone: string;
}

export default function ProctorClashNotice({
  proctor,
  timeSlot,
  timeZone,
}: ProctorClashNoticeProps): ReactElement {
  const { t } = useTranslation();
  const availability = useProctorAvailability(proctor.centerId, proctor.userId, timeSlot).data;
  const name = getMemberName(proctor);

  return (
    <>
      {availability?.overlappingExams.map(({ id, productTitle, roomName, startAt, endAt }) => (
        <Notice
          key={id}
          tone="warning"
          message={t('booking.proctorClash.sameCenter', {
            name,
            productTitle,
            roomName,
            timeRange: formatTimeRange(startAt, endAt, timeZone),
          })}
        />
      ))}
      {availability?.isBookedAtOtherCenter && (
        <Notice tone="warning" message={t('booking.proctorClash.otherCenter', { name })} />
      )}
    </>
  );
}

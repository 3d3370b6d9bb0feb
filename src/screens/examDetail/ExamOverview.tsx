import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconLabel from '../../components/IconLabel';
import Row from '../../components/Row';
import { useServerTime } from '../../hooks/useServerTime';
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';
import type { Schemas } from '../../services/api/types';
import type { DisplayStatus } from '../../utils/examStatus';
import { joinWithDots } from '../../utils/text';
import { formatExamDate, formatTimeRange } from '../../utils/time';
import ExamStatusBadge from '../exams/ExamStatusBadge';
import DoorOpen from 'lucide-react-native/icons/door-open';

interface ExamOverviewProps {
  exam: Schemas['Exam'];
  status: DisplayStatus;
}

export default function ExamOverview({ exam, status }: ExamOverviewProps): ReactElement {
  const { t } = useTranslation();
  const timeZoneLabel = useTimeZoneLabel(exam.timezone);
  const date = useServerTime(nowMs => formatExamDate(exam.startAt, exam.timezone, nowMs));
  const staff = joinWithDots(
    exam.proctorName
      ? t('examDetail.proctor', { name: exam.proctorName })
      : t('examDetail.noProctor'),
    exam.trainerName && t('examDetail.trainer', { name: exam.trainerName }),
  );

  return (
    <Column gap="sm">
      <Row>
        <ExamStatusBadge status={status} hasIcon />
      </Row>
      <AppText role="heading" variant="title">
        {exam.product.title}
      </AppText>
      <Column gap="xs">
        <IconLabel
          icon={CalendarDays}
          label={joinWithDots(
            date,
            formatTimeRange(exam.startAt, exam.endAt, exam.timezone),
            timeZoneLabel,
          )}
        />
        <IconLabel
          icon={DoorOpen}
          label={joinWithDots(
            exam.venue.name,
            exam.room.name,
            t('common.seatCount', { count: exam.room.capacity }),
          )}
        />
        <IconLabel icon={MapPin} label={exam.venue.addressLine} />
        <IconLabel icon={UserCheck} label={staff} />
      </Column>
    </Column>
  );
}

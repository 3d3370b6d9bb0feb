import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { getServerTime } from '../../store/clockStore';
import moment from '../../utils/moment';
import { formatClockTime } from '../../utils/time';

interface CandidateRowProps {
  candidate: Schemas['Candidate'];
  timeZone: string;
  /** True when other candidates of the exam have a voucher, and this viewer can assign one. */
  isVoucherExpected: boolean;
}

function formatEventDate(timestamp: string, timeZone: string): string {
  const localTime = moment(timestamp).tz(timeZone);
  return localTime.isSame(getServerTime(), 'day')
    ? i18next.t('examDetail.roster.todayAt', { time: formatClockTime(timestamp, timeZone) })
    : localTime.format('D MMM');
}

function getSubtitle({ candidate, timeZone }: CandidateRowProps): string | undefined {
  const { registered, registeredAt, seatNumber, delivery, lastReminderAt, invitedAt } = candidate;
  if (registered && seatNumber !== undefined) {
    return i18next.t('common.seatNumber', { seatNumber });
  }
  if (registeredAt) {
    return i18next.t('examDetail.roster.registeredOn', {
      date: formatEventDate(registeredAt, timeZone),
    });
  }
  if (delivery) {
    return delivery.status === 'failed' && delivery.failureReason
      ? i18next.t(`examDetail.roster.failureReasons.${delivery.failureReason}`)
      : i18next.t('examDetail.roster.sending');
  }
  if (lastReminderAt) {
    return i18next.t('examDetail.roster.remindedOn', {
      date: formatEventDate(lastReminderAt, timeZone),
    });
  }
  return invitedAt
    ? i18next.t('examDetail.roster.invitedOn', { date: formatEventDate(invitedAt, timeZone) })
    : i18next.t('examDetail.roster.notInvited');
}

function renderBadge({
  candidate,
  isVoucherExpected,
}: CandidateRowProps): ReactElement | undefined {
  const { attendance, delivery, registered, voucherId } = candidate;
  if (attendance === 'present' || attendance === 'absent') {
    return (
      <Badge
        label={i18next.t(`common.attendance.${attendance}`)}
        tone={attendance === 'present' ? 'success' : 'danger'}
      />
    );
  }
  if (delivery?.status === 'failed' && !registered) {
    return <Badge label={i18next.t('examDetail.roster.notSent')} tone="danger" />;
  }
  if (isVoucherExpected && !voucherId) {
    return <Badge label={i18next.t('examDetail.roster.noVoucher')} tone="warning" />;
  }
  return undefined;
}

function CandidateRow(props: CandidateRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: candidateId, examId, name } = props.candidate;

  return (
    <ListRow
      title={name}
      subtitle={getSubtitle(props)}
      leading={<Avatar name={name} />}
      trailing={renderBadge(props)}
      onPress={() => navigation.navigate('CandidateDetail', { examId, candidateId })}
    />
  );
}

export default memo(CandidateRow);

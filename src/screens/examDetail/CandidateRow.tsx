import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import type { Schemas } from '../../services/api/types';
import { formatCandidateStatus } from './formatCandidateStatus';

interface CandidateRowProps {
  candidate: Schemas['Candidate'];
  timeZone: string;
  /** True when other candidates of the exam have a voucher, and this viewer can assign one. */
  isVoucherExpected: boolean;
}

function CandidateRow({ candidate, timeZone, isVoucherExpected }: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: candidateId, examId, name, attendance, delivery, registered, voucherId } = candidate;

  function renderBadge(): ReactElement | undefined {
    if (attendance === 'present' || attendance === 'absent') {
      return (
        <Badge
          label={t(`common.attendance.${attendance}`)}
          tone={attendance === 'present' ? 'success' : 'danger'}
        />
      );
    }
    if (delivery?.status === 'failed' && !registered) {
      return <Badge label={t('examDetail.roster.notSent')} tone="danger" />;
    }
    if (isVoucherExpected && !voucherId) {
      return <Badge label={t('examDetail.roster.noVoucher')} tone="warning" />;
    }
    return undefined;
  }

  return (
    <ListRow
      title={name}
      subtitle={formatCandidateStatus(candidate, timeZone)}
      leading={<Avatar name={name} />}
      trailing={renderBadge()}
      onPress={() => navigation.navigate('CandidateDetail', { examId, candidateId })}
    />
  );
}

export default memo(CandidateRow);

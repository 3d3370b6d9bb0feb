import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Column from '../../components/Column';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { useServerTime } from '../../hooks/useServerTime';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { getServerTime } from '../../store/clockStore';
import { spacing } from '../../theme';
import {
  DAY_MS,
  formatCalendarDate,
  formatExamDateTime,
  formatFullDate,
  toLocalDateTime,
} from '../../utils/time';
import UnassignVoucherButton from './UnassignVoucherButton';

interface VoucherCardProps {
  voucher: Schemas['Voucher'];
  timeZone: string;
}

function formatExpiry({ expiresAt, isExpiringSoon }: Schemas['Voucher'], today: string): string {
  const date = formatCalendarDate(expiresAt);
  const dayCount = (Date.parse(expiresAt) - Date.parse(today)) / DAY_MS;
  if (dayCount < 0) {
    return i18next.t('vouchers.card.expiredOn', { date });
  }
  if (dayCount === 0) {
    return i18next.t('vouchers.card.expiresToday');
  }
  return isExpiringSoon
    ? i18next.t('vouchers.card.expiresInDays', { count: dayCount })
    : i18next.t('vouchers.card.expiresOn', { date });
}

function VoucherCard({ voucher, timeZone }: VoucherCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useServerTime(nowMs => toLocalDateTime(nowMs, timeZone).date);
  const { id: voucherId, code, assignment, candidateId } = voucher;

  function renderAction(): ReactElement | null {
    if (assignment) {
      return assignment.canUnassign ? (
        <UnassignVoucherButton
          voucherId={voucherId}
          code={code}
          candidateName={assignment.candidateName}
        />
      ) : null;
    }
    if (voucher.expiresAt < today) {
      return <Badge label={t('vouchers.card.expired')} tone="danger" />;
    }
    return (
      <Button
        label={t('vouchers.assign.action')}
        accessibilityLabel={t('vouchers.assign.actionFor', { code })}
        variant="secondary"
        isCompact
        onPress={() => navigate('AssignVoucher', { voucherId })}
      />
    );
  }

  return (
    <ListCard>
      <Row justify="space-between" canWrap style={styles.summary}>
        <Column style={styles.details}>
          <AppText variant="bodyStrong" selectable>
            {code}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('vouchers.card.orderedOn', { date: formatFullDate(voucher.orderedAt, timeZone) })}
          </AppText>
          {voucher.state !== 'redeemed' && (
            <AppText
              variant="caption"
              color="textSecondary"
              tone={voucher.isExpiringSoon ? 'warning' : undefined}
            >
              {formatExpiry(voucher, today)}
            </AppText>
          )}
        </Column>
        {renderAction()}
      </Row>
      {assignment && candidateId !== null && (
        <ListRow
          title={assignment.candidateName}
          subtitle={t('vouchers.card.examTime', {
            time: formatExamDateTime(assignment.examStartAt, timeZone, getServerTime()),
          })}
          leading={<Avatar name={assignment.candidateName} />}
          onPress={() => navigate('CandidateDetail', { examId: assignment.examId, candidateId })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
  details: { flexBasis: 140, flexGrow: 1, gap: 2 },
});

export default memo(VoucherCard);

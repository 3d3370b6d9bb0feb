import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import { useActionState } from '../../hooks/useActionState';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import UnassignVoucherButton from './UnassignVoucherButton';
import { useExamVoucherAssignment } from './useExamVoucherAssignment';

interface CandidateVoucherCardProps {
  exam: Schemas['Exam'];
  candidate: Schemas['Candidate'];
}

export default function CandidateVoucherCard({
  exam,
  candidate,
}: CandidateVoucherCardProps): ReactElement | null {
  const { id, name, voucherId, voucherCode } = candidate;
  const { t } = useTranslation();
  const { isDisabled } = useActionState(exam, voucherId ? 'unassignVouchers' : 'assignVouchers');
  const { availability, isPending, requestAssignment } = useExamVoucherAssignment(exam, [id]);

  if (voucherCode === undefined) {
    return null;
  }

  const availabilityText =
    !isDisabled && availability && t('vouchers.candidate.availableCount', availability);
  const subtitle = voucherCode ? t('vouchers.candidate.label') : availabilityText;
  const button =
    voucherId && voucherCode ? (
      <UnassignVoucherButton voucherId={voucherId} code={voucherCode} candidateName={name} />
    ) : (
      <Button
        label={t('vouchers.assign.action')}
        accessibilityLabel={t('vouchers.assign.title')}
        variant="secondary"
        isCompact
        isLoading={isPending}
        onPress={() =>
          requestAssignment({
            title: t('vouchers.candidate.title', { name }),
            message: t('vouchers.candidate.message'),
            confirmLabel: t('vouchers.assign.title'),
          })
        }
      />
    );

  return (
    <Card style={styles.card}>
      <Row gap="md" justify="flex-end" canWrap>
        <IconTile icon={Ticket} tone={voucherCode ? 'info' : 'neutral'} />
        <Column style={styles.details}>
          <AppText variant="bodyStrong" selectable>
            {voucherCode ?? t('vouchers.candidate.none')}
          </AppText>
          {subtitle ? (
            <AppText variant="small" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {!isDisabled && button}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  details: { flexBasis: 100, flexGrow: 1 },
});

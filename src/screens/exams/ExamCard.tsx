import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconLabel from '../../components/IconLabel';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { useServerTime } from '../../hooks/useServerTime';
import type { Schemas } from '../../services/api/types';
import { radii, spacing, useAppTheme } from '../../theme';
import {
  formatRegistrationCountdown,
  getDisplayStatus,
  isAwaitingStart,
} from '../../utils/examStatus';
import moment from '../../utils/moment';
import { formatClockTime } from '../../utils/time';
import ExamStatusBadge from './ExamStatusBadge';

interface ExamCardProps {
  exam: Schemas['ExamSummary'];
  timeZone: string;
}

function ExamCard({ exam, timeZone }: ExamCardProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const navigation = useNavigation();
  const status = useServerTime(nowMs => getDisplayStatus(exam, nowMs));
  const countdown = useServerTime(nowMs =>
    isAwaitingStart(status)
      ? formatRegistrationCountdown(exam.registrationDeadline, nowMs)
      : t('exams.disabledReasons.registration_closed'),
  );
  const localStart = moment(exam.startAt).tz(timeZone);

  return (
    <Touchable onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}>
      <Card>
        <Row gap="md">
          <Column align="center" style={[styles.date, { backgroundColor: palette.surfaceVariant }]}>
            <AppText variant="caption" color="textSecondary">
              {localStart.format('ddd')}
            </AppText>
            <AppText variant="heading">{localStart.format('D')}</AppText>
          </Column>
          <Column flex={1} gap="xs">
            <AppText variant="bodyStrong">{exam.productTitle}</AppText>
            <Row canWrap style={styles.details}>
              <IconLabel icon={Clock} label={formatClockTime(exam.startAt, timeZone)} />
              <IconLabel icon={MapPin} label={exam.roomName} />
              <IconLabel
                icon={Users}
                label={String(exam.candidateCount)}
                accessibilityLabel={t('common.candidateCount', { count: exam.candidateCount })}
              />
            </Row>
          </Column>
        </Row>
        <Row justify="space-between" canWrap>
          <IconLabel
            icon={Hourglass}
            label={countdown}
            variant="caption"
            color={isAwaitingStart(status) ? 'text' : 'textSecondary'}
          />
          <Row canWrap style={styles.badges}>
            <ExamStatusBadge status={status} />
            {exam.needsProctor && <Badge label={t('exams.needsProctor')} tone="danger" />}
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 48, padding: spacing.sm, borderRadius: radii.control },
  details: { columnGap: spacing.md, rowGap: 2 },
  badges: { flexShrink: 1 },
});

export default memo(ExamCard);

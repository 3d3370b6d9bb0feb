import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { useServerTime } from '../../hooks/useServerTime';
import type { Schemas } from '../../services/api/types';
import { useAppTheme } from '../../theme';
import { countFreeSeats, formatRegistrationCountdown } from '../../utils/examStatus';
import { joinWithDots } from '../../utils/text';

interface RegistrationCardProps {
  exam: Schemas['Exam'];
}

export default function RegistrationCard({ exam }: RegistrationCardProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const countdown = useServerTime(nowMs =>
    formatRegistrationCountdown(exam.registrationDeadline, nowMs),
  );
  const { registeredCount, candidateCount } = exam;
  const progressLabel = t('examDetail.registeredCount', { registeredCount, candidateCount });

  return (
    <Card isHighlighted>
      <Row>
        <Hourglass size={20} color={palette.accent} />
        <Column flex={1}>
          <AppText variant="bodyStrong" color="onHighlight">
            {countdown}
          </AppText>
        </Column>
      </Row>
      <ProgressBar
        value={registeredCount}
        max={candidateCount}
        label={progressLabel}
        isOnHighlight
      />
      <AppText variant="caption" color="onHighlightSecondary">
        {joinWithDots(progressLabel, t('common.freeSeatCount', { count: countFreeSeats(exam) }))}
      </AppText>
    </Card>
  );
}

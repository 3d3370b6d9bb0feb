import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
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

/** Below this width, the icon and the larger text would wrap the countdown inside its value. */
const MIN_WIDTH_WITH_ICON = 380;

interface RegistrationCardProps {
  exam: Schemas['Exam'];
}

export default function RegistrationCard({ exam }: RegistrationCardProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_WIDTH_WITH_ICON;
  const countdown = useServerTime(nowMs =>
    formatRegistrationCountdown(exam.registrationDeadline, nowMs),
  );
  const { registeredCount, candidateCount } = exam;
  const progressLabel = t('examDetail.registeredCount', { registeredCount, candidateCount });

  return (
    <Card isHighlighted>
      <Row>
        {!isCompact && <Hourglass size={20} color={palette.accent} />}
        <Column flex={1}>
          <AppText variant={isCompact ? 'label' : 'bodyStrong'} color="onHighlight">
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
        {joinWithDots(
          candidateCount > 0 && progressLabel,
          t('common.freeSeatCount', { count: countFreeSeats(exam) }),
        )}
      </AppText>
    </Card>
  );
}

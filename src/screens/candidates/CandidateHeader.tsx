import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { useActionState } from '../../hooks/useActionState';
import { formatFullDate } from '../../utils/time';
import type { CandidateProps } from './types';

const MAX_TITLE_LENGTH = 24;

export default function CandidateHeader({ exam, candidate }: CandidateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDisabled, reason } = useActionState(exam, 'registerCandidates');
  const { id: candidateId, examId, name, registered, registeredAt } = candidate;
  const registrationDate = registeredAt && formatFullDate(registeredAt, exam.timezone);
  const caption = registered ? registrationDate : reason;

  return (
    <Card isHighlighted>
      <Row gap="lg">
        <Avatar name={name} isLarge />
        <Column flex={1} gap="sm">
          <AppText
            role="heading"
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            color="onHighlight"
          >
            {name}
          </AppText>
          <Row canWrap>
            {registered ? (
              <Badge label={t('candidates.registered')} tone="success" icon={Check} />
            ) : (
              <Badge label={t('candidates.nonRegistered')} tone="warning" icon={Clock} />
            )}
            {caption ? (
              <AppText variant="caption" color="onHighlightSecondary">
                {caption}
              </AppText>
            ) : null}
          </Row>
        </Column>
      </Row>
      {!registered && !isDisabled && (
        <Button
          label={t('candidates.register.title')}
          onPress={() => navigation.navigate('RegisterCandidate', { examId, candidateId })}
        />
      )}
    </Card>
  );
}

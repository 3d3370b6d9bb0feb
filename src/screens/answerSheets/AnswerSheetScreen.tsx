import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import QueryBoundary from '../../components/QueryBoundary';
import Row from '../../components/Row';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import Skeleton from '../../components/Skeleton';
import { useExamSheets } from '../../hooks/queries/useAnswerSheets';
import type { ScreenProps } from '../../navigation/types';
import { findNextUnsubmitted } from '../../services/answerSheets/candidateSheets';
import { joinWithDots } from '../../utils/text';
import SheetPages from './SheetPages';
import SubmitSheetButton from './SubmitSheetButton';

function SheetSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      <Skeleton width="65%" height={20} />
      <Row justify="space-between">
        <Skeleton width="48%" height={220} />
        <Skeleton width="48%" height={220} />
      </Row>
    </Column>
  );
}

function NotPresent(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={UserX}
        title={t('answerSheets.notPresent.title')}
        message={t('answerSheets.notPresent.message')}
      />
    </ScreenScrollView>
  );
}

export default function AnswerSheetScreen({
  route,
  navigation,
}: ScreenProps<'AnswerSheet'>): ReactElement {
  const { t } = useTranslation();
  const { examId, candidateId } = route.params;
  const sheetsQuery = useExamSheets(examId);
  const { entries = [], canEdit = false } = sheetsQuery.data ?? {};
  const index = entries.findIndex(({ candidate }) => candidate.id === candidateId);
  const entry = entries[index];
  const nextEntry = findNextUnsubmitted(entries, candidateId);

  function openNextCandidate(): void {
    // The user may have left the screen while the submission was in progress.
    if (!navigation.isFocused()) {
      return;
    }
    if (nextEntry) {
      navigation.replace('AnswerSheet', { examId, candidateId: nextEntry.candidate.id });
    } else {
      navigation.goBack();
    }
  }

  function renderFooter(): ReactElement | undefined {
    if (!entry || !canEdit) {
      return undefined;
    }
    if (!entry.isSubmitted) {
      return <SubmitSheetButton entry={entry} onSubmitted={openNextCandidate} />;
    }
    return (
      nextEntry && (
        <Button label={t('answerSheets.sheet.nextCandidate')} onPress={openNextCandidate} />
      )
    );
  }

  return (
    <ScreenLayout
      title={entry?.candidate.name ?? t('answerSheets.sheet.title')}
      subtitle={
        entry &&
        joinWithDots(
          t('common.seatNumber', { seatNumber: entry.candidate.seatNumber }),
          t('answerSheets.sheet.position', {
            candidateNumber: index + 1,
            candidateCount: entries.length,
          }),
        )
      }
      footer={renderFooter()}
    >
      <QueryBoundary query={sheetsQuery} skeleton={<SheetSkeleton />}>
        {() =>
          entry ? (
            <SheetPages entry={entry} isEditable={canEdit && !entry.isSubmitted} />
          ) : (
            <NotPresent />
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  );
}

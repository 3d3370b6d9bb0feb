import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListCardItem from '../../components/ListCardItem';
import NoMatches from '../../components/NoMatches';
import Notice from '../../components/Notice';
import ScreenList from '../../components/ScreenList';
import SearchField from '../../components/SearchField';
import SectionHeader from '../../components/SectionHeader';
import type { ExamSheets } from '../../hooks/queries/useAnswerSheets';
import { useActionState } from '../../hooks/useActionState';
import { retryAllPageUploads } from '../../store/pageUploadStore';
import { matchesNameOrSeat } from '../../utils/candidateSearch';
import CameraDeniedCard from './CameraDeniedCard';
import CandidateSheetRow from './CandidateSheetRow';

const MAX_CANDIDATES_WITHOUT_SEARCH = 8;

function NobodyPresent({ exam }: Pick<ExamSheets, 'exam'>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canMarkAttendance = !useActionState(exam, 'markAttendance').isDisabled;

  return (
    <EmptyState
      icon={Users}
      title={t('answerSheets.empty.title')}
      message={t('answerSheets.empty.message')}
    >
      {canMarkAttendance && (
        <Button
          label={t('answerSheets.openAttendance')}
          variant="secondary"
          onPress={() => navigate('Attendance', { examId: exam.id })}
        />
      )}
    </EmptyState>
  );
}

function ProgressNotice({ entries }: Pick<ExamSheets, 'entries'>): ReactElement | null {
  const { t } = useTranslation();
  const blockedEntries = entries.filter(entry =>
    entry.uploads.some(upload => upload.failure?.canRetry),
  );

  if (blockedEntries.length > 0) {
    return (
      <Notice
        tone="warning"
        message={t('answerSheets.upload.retryAll', {
          count: blockedEntries.flatMap(entry => entry.uploads).length,
        })}
        onPress={retryAllPageUploads}
      />
    );
  }
  return entries.every(entry => entry.isSubmitted) ? (
    <Notice tone="success" message={t('answerSheets.allSubmitted')} />
  ) : null;
}

export default function CandidateSheetList({ exam, entries, canEdit }: ExamSheets): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const unsubmittedEntries = entries.filter(entry => !entry.isSubmitted);
  const isComplete = entries.length > 0 && unsubmittedEntries.length === 0;
  const matches = entries.filter(({ candidate }) =>
    matchesNameOrSeat(candidate, searchText.trim()),
  );

  return (
    <ScreenList
      data={matches}
      keyExtractor={entry => entry.candidate.id}
      ListHeaderComponent={
        <>
          {canEdit && !isComplete && <CameraDeniedCard entries={unsubmittedEntries} />}
          {entries.length > 0 && (
            <>
              <ProgressNotice entries={entries} />
              {entries.length > MAX_CANDIDATES_WITHOUT_SEARCH && (
                <SearchField
                  value={searchText}
                  onChangeText={setSearchText}
                  placeholder={t('answerSheets.searchPlaceholder')}
                />
              )}
              <SectionHeader
                title={t('answerSheets.presentCandidates')}
                detail={t('answerSheets.submittedCount', {
                  submittedCount: entries.length - unsubmittedEntries.length,
                  candidateCount: entries.length,
                })}
              />
            </>
          )}
        </>
      }
      ListEmptyComponent={entries.length === 0 ? <NobodyPresent exam={exam} /> : <NoMatches />}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={matches.length}>
          <CandidateSheetRow entry={item} />
        </ListCardItem>
      )}
    />
  );
}

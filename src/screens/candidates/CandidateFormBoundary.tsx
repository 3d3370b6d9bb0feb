import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import FormBoundary from '../../components/FormBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useExam } from '../../hooks/queries/useExams';
import { useRoster } from '../../hooks/queries/useRoster';
import { combineQueries } from '../../utils/queryState';
import RemovedCandidate from './RemovedCandidate';
import type { CandidateFormProps } from './types';

interface CandidateFormBoundaryProps {
  title: string;
  examId: string;
  candidateId: string;
  children(formProps: CandidateFormProps): ReactElement;
}

/** A `FormBoundary` for one candidate, whom a colleague can remove while the form is open. */
export default function CandidateFormBoundary({
  title,
  examId,
  candidateId,
  children,
}: CandidateFormBoundaryProps): ReactElement {
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const query = combineQueries(useExam(examId), useRoster(examId));

  function closeForm(message: string): void {
    showMessage(message);
    // The user can leave while the request is in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormBoundary title={title} query={query}>
      {([exam, roster]) => {
        const candidate = roster.find(({ id }) => id === candidateId);
        return candidate ? (
          children({ exam, roster, candidate, onSaved: closeForm })
        ) : (
          <ScreenLayout title={title}>
            <RemovedCandidate examId={examId} />
          </ScreenLayout>
        );
      }}
    </FormBoundary>
  );
}

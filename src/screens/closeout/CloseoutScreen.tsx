import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormBoundary from '../../components/FormBoundary';
import { useExam } from '../../hooks/queries/useExams';
import { useRoster } from '../../hooks/queries/useRoster';
import type { ScreenProps } from '../../navigation/types';
import { combineQueries } from '../../utils/queryState';
import CloseoutForm from './CloseoutForm';

export default function CloseoutScreen({
  route,
  navigation,
}: ScreenProps<'Closeout'>): ReactElement {
  const { t } = useTranslation();
  const { examId } = route.params;
  const query = combineQueries(useExam(examId), useRoster(examId));

  function showReport(): void {
    // The user can leave during the request, and `replace` would then remove another screen.
    if (navigation.isFocused()) {
      navigation.replace('CloseoutReport', { examId });
    }
  }

  return (
    <FormBoundary title={t('closeout.title')} query={query}>
      {([exam, roster]) => <CloseoutForm exam={exam} roster={roster} onSubmitted={showReport} />}
    </FormBoundary>
  );
}

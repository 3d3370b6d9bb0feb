import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useActionState } from '../../hooks/useActionState';
import type { Schemas } from '../../services/api/types';
import { useExamCancellation } from './useExamCancellation';

interface RebookButtonProps {
  exam: Schemas['Exam'];
}

/** Books a replacement for an exam that will not run, cancelling it first if it holds its room. */
export default function RebookButton({ exam }: RebookButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelState = useActionState(exam, 'cancel');
  const openBooking = (): void => navigation.navigate('BookExam', { templateExamId: exam.id });
  const { isPending, requestCancellation } = useExamCancellation(exam, openBooking);

  if (cancelState.isHidden) {
    return null;
  }
  if (cancelState.isDisabled) {
    return <Button label={t('examDetail.actions.bookAgain')} onPress={openBooking} />;
  }
  return (
    <Button
      label={t('examDetail.cancellation.rebook')}
      isLoading={isPending}
      onPress={requestCancellation}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionSheet';
import { useExamAction } from '../../hooks/useExamAction';
import type { Schemas } from '../../services/api/types';
import { countFreeSeats } from '../../utils/examStatus';
import { useReminderAction } from '../invite/useReminderAction';
import { useRosterExportAction } from '../results/useRosterExportAction';
import { useBulkVoucherAction } from '../vouchers/useBulkVoucherAction';
import { useExamCancellation } from './useExamCancellation';

export type AdministrationActionName =
  | 'invite'
  | 'remind'
  | 'assignVouchers'
  | 'edit'
  | 'exportRoster'
  | 'history'
  | 'bookAgain'
  | 'cancel';

export function useAdministrationActions(
  exam: Schemas['Exam'],
): Record<AdministrationActionName, MenuAction | null> {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { requestCancellation } = useExamCancellation(exam);
  const params = { examId: exam.id };
  const freeSeatCount = countFreeSeats(exam);

  return {
    invite: useExamAction(exam, 'invite', {
      label: t('examDetail.actions.invite'),
      description:
        freeSeatCount > 0
          ? t('common.freeSeatCount', { count: freeSeatCount })
          : t('examDetail.actions.roomFull'),
      icon: UserPlus,
      isDisabled: freeSeatCount === 0,
      onPress: () => navigate('InviteCandidates', params),
    }),
    remind: useReminderAction(exam),
    assignVouchers: useBulkVoucherAction(exam),
    edit: useExamAction(exam, 'changeStaff', {
      label: t('examDetail.actions.edit'),
      description: t('examDetail.actions.editHint'),
      icon: Pencil,
      onPress: () => navigate('EditExam', params),
    }),
    exportRoster: useRosterExportAction(exam),
    history: useExamAction(exam, 'viewHistory', {
      label: t('examDetail.actions.history'),
      icon: History,
      onPress: () => navigate('ExamHistory', params),
    }),
    bookAgain: useExamAction(exam, 'bookAgain', {
      label: t('examDetail.actions.bookAgain'),
      icon: CalendarPlus,
      onPress: () => navigate('BookExam', { templateExamId: exam.id }),
    }),
    cancel: useExamAction(exam, 'cancel', {
      label: t('examDetail.cancellation.action'),
      icon: Ban,
      isDestructive: true,
      onPress: requestCancellation,
    }),
  };
}

import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionSheet';
import { useRoster } from '../../hooks/queries/useRoster';
import { useExamAction } from '../../hooks/useExamAction';
import type { Schemas } from '../../services/api/types';
import { countAttendance } from '../../utils/attendance';
import { useCloseoutAction } from '../closeout/useCloseoutAction';
import { findResultRestriction } from '../results/resultRestriction';

export type ExamDayActionName =
  'print' | 'attendance' | 'answerSheets' | 'incidentNotes' | 'closeout' | 'results';

export function useExamDayActions(
  exam: Schemas['Exam'],
): Record<ExamDayActionName, MenuAction | null> {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const params = { examId: exam.id };
  const { present: presentCount, absent: absentCount } = countAttendance(
    useRoster(exam.id).data ?? [],
  );

  const results = useExamAction(exam, 'viewResults', {
    label: t('examDetail.actions.results'),
    description: t(
      exam.status === 'completed'
        ? 'examDetail.actions.resultsOfficial'
        : 'examDetail.actions.resultsPending',
    ),
    icon: ChartColumn,
    onPress: () => navigate('Results', params),
  });
  // The Results screen explains who hides the scores and who can change that.
  const areResultsHidden = findResultRestriction(exam) !== undefined;

  return {
    print: useExamAction(exam, 'printMaterial', {
      label: t('examDetail.actions.print'),
      description: t(
        exam.examDay?.materialCount
          ? 'examDetail.actions.printPapers'
          : 'examDetail.actions.printGenerated',
      ),
      icon: Printer,
      onPress: () => navigate('PrintMaterial', params),
    }),
    attendance: useExamAction(exam, 'markAttendance', {
      label: t('examDetail.actions.attendance'),
      description: t('exams.markedCount', {
        markedCount: presentCount + absentCount,
        candidateCount: exam.candidateCount,
      }),
      icon: ListChecks,
      onPress: () => navigate('Attendance', params),
    }),
    answerSheets: useExamAction(exam, 'viewAnswerSheets', {
      label: t('examDetail.actions.answerSheets'),
      description: t('examDetail.actions.submittedCount', {
        submittedCount: exam.examDay?.submittedSheetCount,
        presentCount,
      }),
      icon: Camera,
      onPress: () => navigate('AnswerSheets', params),
    }),
    incidentNotes: useExamAction(exam, 'noteIncidents', {
      label: t('examDetail.actions.incidentNotes'),
      icon: NotebookPen,
      onPress: () => navigate('IncidentNotes', params),
    }),
    closeout: useCloseoutAction(exam),
    results: results && areResultsHidden ? { ...results, isDisabled: false } : results,
  };
}

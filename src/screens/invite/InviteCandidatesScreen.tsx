import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormBoundary from '../../components/FormBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import SegmentedControl from '../../components/SegmentedControl';
import { useExam } from '../../hooks/queries/useExams';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { countFreeSeats } from '../../utils/examStatus';
import { joinWithDots } from '../../utils/text';
import InviteFooter from './InviteFooter';
import ListEditor from './ListEditor';
import PersonFields from './PersonFields';
import { useInvitationForms } from './useInvitationForms';

function InviteCandidatesForm({ exam }: { exam: Schemas['Exam'] }): ReactElement {
  const { t } = useTranslation();
  const forms = useInvitationForms(exam);
  const { mode, setMode, personForm, listForm } = forms;
  useDiscardGuard([personForm, listForm].some(form => form.isDirty && !form.isSubmitting));

  const modeTabs = (
    <SegmentedControl
      options={[
        { value: 'person', label: t('invite.modes.person') },
        { value: 'list', label: t('invite.modes.list') },
      ]}
      value={mode}
      onChange={setMode}
    />
  );

  return (
    <ScreenLayout
      title={t('invite.title')}
      subtitle={joinWithDots(
        exam.product.title,
        t('common.freeSeatCount', { count: countFreeSeats(exam) }),
      )}
      footer={<InviteFooter exam={exam} forms={forms} />}
    >
      {mode === 'list' ? (
        <ListEditor form={listForm} header={modeTabs} />
      ) : (
        <ScreenScrollView canRefresh={false}>
          {modeTabs}
          <PersonFields form={personForm} />
        </ScreenScrollView>
      )}
    </ScreenLayout>
  );
}

export default function InviteCandidatesScreen({
  route,
}: ScreenProps<'InviteCandidates'>): ReactElement {
  const { t } = useTranslation();
  const examQuery = useExam(route.params.examId);

  return (
    <FormBoundary title={t('invite.title')} query={examQuery}>
      {exam => <InviteCandidatesForm exam={exam} />}
    </FormBoundary>
  );
}

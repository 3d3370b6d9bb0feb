import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useExam } from '../../hooks/queries/useExams';
import { isAccessError } from '../../services/api/RequestError';
import { removeExamPageUploads, type PageUpload } from '../../store/pageUploadStore';

interface ExamUploadsRowProps {
  examId: string;
  pageCount: number;
}

function ExamUploadsRow({ examId, pageCount }: ExamUploadsRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { data: exam, error } = useExam(examId);
  const title = t('sync.pageUploads.pageCount', { count: pageCount });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.refusal.deleteTitle'),
      message: t('sync.pageUploads.deleteMessage', { subject: title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeExamPageUploads(examId);
    }
  }

  if (isAccessError(error)) {
    return (
      <ListRow
        title={title}
        subtitle={t('sync.pageUploads.noAccess')}
        leading={<IconTile icon={Camera} tone="danger" />}
        trailing={
          <IconButton
            icon={Trash2}
            label={t('sync.pageUploads.delete', { subject: title })}
            onPress={confirmAndDelete}
          />
        }
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={exam?.product.title}
      leading={<IconTile icon={Camera} tone="warning" />}
      onPress={() => navigation.navigate('AnswerSheets', { examId })}
    />
  );
}

interface PageUploadsSectionProps {
  uploads: PageUpload[];
}

export default function PageUploadsSection({ uploads }: PageUploadsSectionProps): ReactElement {
  const { t } = useTranslation();
  const examIds = [...new Set(uploads.map(upload => upload.examId))];

  return (
    <>
      <SectionHeader title={t('sync.pageUploads.title')} />
      <ListCard>
        {examIds.map(examId => (
          <ExamUploadsRow
            key={examId}
            examId={examId}
            pageCount={uploads.filter(upload => upload.examId === examId).length}
          />
        ))}
      </ListCard>
    </>
  );
}

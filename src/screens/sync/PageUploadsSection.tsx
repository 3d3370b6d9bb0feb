import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useExam } from '../../hooks/queries/useExams';
import type { PageUpload } from '../../store/pageUploadStore';

interface ExamUploadsRowProps {
  examId: string;
  pageCount: number;
}

function ExamUploadsRow({ examId, pageCount }: ExamUploadsRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exam = useExam(examId).data;

  return (
    <ListRow
      title={t('sync.pageUploads.pageCount', { count: pageCount })}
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

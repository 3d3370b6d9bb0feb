import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import ListSkeleton from '../../components/ListSkeleton';
import Notice from '../../components/Notice';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import { useExam } from '../../hooks/queries/useExams';
import { useMaterials } from '../../hooks/queries/useMaterials';
import { useActionState } from '../../hooks/useActionState';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { combineQueries } from '../../utils/queryState';
import GeneratedDocumentList from './GeneratedDocumentList';
import MaterialRow from './MaterialRow';

interface MaterialSectionsProps {
  exam: Schemas['Exam'];
  materials: Schemas['Material'][];
}

function MaterialSections({ exam, materials }: MaterialSectionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { reason } = useActionState(exam, 'printMaterial');
  const disabledReason = isOnline ? reason : t('materials.needsConnection');
  const isDisabled = disabledReason !== undefined;

  return (
    <ScreenScrollView>
      {isDisabled && <Notice message={disabledReason} />}
      <SectionHeader title={t('materials.fromAwardingBody')} />
      <ListCard>
        {materials.map(material => (
          <MaterialRow
            key={material.id}
            material={material}
            timeZone={exam.timezone}
            isDisabled={isDisabled}
          />
        ))}
        {materials.length === 0 && (
          <ListRow
            title={t('materials.emptyTitle')}
            subtitle={t('materials.emptyMessage')}
            leading={<IconTile icon={FileClock} />}
          />
        )}
      </ListCard>
      <SectionHeader title={t('materials.generated')} />
      <GeneratedDocumentList exam={exam} isDisabled={isDisabled} />
    </ScreenScrollView>
  );
}

export default function PrintMaterialScreen({ route }: ScreenProps<'PrintMaterial'>): ReactElement {
  const { t } = useTranslation();
  const examQuery = useExam(route.params.examId);
  const materialsQuery = useMaterials(route.params.examId);

  return (
    <ScreenLayout title={t('materials.title')} subtitle={examQuery.data?.product.title}>
      <QueryBoundary
        query={combineQueries(examQuery, materialsQuery)}
        skeleton={<ListSkeleton itemCount={5} />}
      >
        {([exam, materials]) => <MaterialSections exam={exam} materials={materials} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}

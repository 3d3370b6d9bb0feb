import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import QueryBoundary from '../../components/QueryBoundary';
import Row from '../../components/Row';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import Skeleton from '../../components/Skeleton';
import { useExamSheets } from '../../hooks/queries/useAnswerSheets';
import type { ScreenProps } from '../../navigation/types';
import PageImage from './PageImage';
import PageMenu from './PageMenu';
import ZoomView from './ZoomView';

export default function AnswerSheetPageScreen({
  route,
  navigation,
}: ScreenProps<'AnswerSheetPage'>): ReactElement {
  const { t } = useTranslation();
  const { examId, candidateId, pageId } = route.params;
  const sheetsQuery = useExamSheets(examId);
  const entry = sheetsQuery.data?.entries.find(({ candidate }) => candidate.id === candidateId);
  const pages = entry?.pages ?? [];
  const index = pages.findIndex(({ id }) => id === pageId);
  const page = pages[index];
  const pageNumber = index + 1;
  const hasMenu = page && entry && !entry.isSubmitted && sheetsQuery.data?.canEdit;

  function renderPagingButton(label: string, targetIndex: number): ReactElement {
    const targetPage = pages[targetIndex];
    return (
      <Column flex={1}>
        <Button
          label={label}
          variant="secondary"
          isDisabled={!targetPage}
          onPress={() => navigation.setParams({ pageId: targetPage?.id })}
        />
      </Column>
    );
  }

  function renderPage(): ReactElement {
    return page ? (
      <ZoomView key={page.id}>
        <PageImage
          fileUrl={page.fileUrl}
          label={t('answerSheets.page.label', { pageNumber })}
          resizeMode="contain"
        />
      </ZoomView>
    ) : (
      <ScreenScrollView>
        <EmptyState
          icon={ImageOff}
          title={t('answerSheets.page.missingTitle')}
          message={t('answerSheets.page.missingMessage')}
        />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenLayout
      title={
        page
          ? t('answerSheets.page.title', { pageNumber, pageCount: pages.length })
          : t('answerSheets.sheet.title')
      }
      subtitle={entry?.candidate.name}
      action={hasMenu && <PageMenu entry={entry} pageId={pageId} index={index} />}
      footer={
        page && (
          <>
            <AppText variant="caption" color="textSecondary" isCentered>
              {t('answerSheets.page.zoomHint')}
            </AppText>
            <Row>
              {renderPagingButton(t('answerSheets.page.previous'), index - 1)}
              {renderPagingButton(t('answerSheets.page.next'), index + 1)}
            </Row>
          </>
        )
      }
    >
      <QueryBoundary query={sheetsQuery} skeleton={<Skeleton height={460} />}>
        {renderPage}
      </QueryBoundary>
    </ScreenLayout>
  );
}

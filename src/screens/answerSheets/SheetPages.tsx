import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import ScreenScrollView from '../../components/ScreenScrollView';
import { MAX_PAGE_COUNT, type CandidateSheet } from '../../services/answerSheets/candidateSheets';
import PageGrid from './PageGrid';
import { usePhotoSources } from './usePhotoSources';

interface SheetPagesProps {
  entry: CandidateSheet;
  isEditable: boolean;
}

function getHintName({ pages }: CandidateSheet): 'emptyHint' | 'viewHint' | 'editHint' {
  if (pages.length === 0) {
    return 'emptyHint';
  }
  return pages.length === 1 ? 'viewHint' : 'editHint';
}

function SheetHeader({ entry, isEditable }: SheetPagesProps): ReactElement {
  const { t } = useTranslation();

  if (entry.isSubmitted) {
    return <Notice tone="success" message={t('answerSheets.sheet.submittedNotice')} />;
  }
  if (!isEditable) {
    return <Notice tone="neutral" message={t('answerSheets.sheet.notSubmittedNotice')} />;
  }
  return (
    <Row>
      <Column flex={1}>
        <AppText variant="small" color="textSecondary">
          {t(`answerSheets.sheet.${getHintName(entry)}`)}
        </AppText>
      </Column>
      <Badge
        tone="neutral"
        label={t('answerSheets.sheet.pageLimit', {
          pageCount: entry.pageCount,
          maxPageCount: MAX_PAGE_COUNT,
        })}
      />
    </Row>
  );
}

export default function SheetPages({ entry, isEditable }: SheetPagesProps): ReactElement {
  const { t } = useTranslation();
  const { choosePhotos } = usePhotoSources();
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const canAddPages = isEditable && entry.pageCount < MAX_PAGE_COUNT;

  return (
    // On Android, pull to refresh would take over a downward drag of a page.
    <ScreenScrollView ref={scrollViewRef} canRefresh={false}>
      <SheetHeader entry={entry} isEditable={isEditable} />
      <PageGrid
        entry={entry}
        isEditable={isEditable}
        canAddPages={canAddPages}
        scrollViewRef={scrollViewRef}
      />
      {canAddPages && (
        <Button
          label={t('answerSheets.choosePhotos')}
          variant="secondary"
          icon={Images}
          onPress={() => choosePhotos(entry)}
        />
      )}
      {isEditable && !canAddPages && (
        <Notice
          tone="warning"
          message={t('answerSheets.sheet.full', { maxPageCount: MAX_PAGE_COUNT })}
        />
      )}
      {isEditable && <Notice message={t('answerSheets.sheet.reviewNotice')} />}
    </ScreenScrollView>
  );
}

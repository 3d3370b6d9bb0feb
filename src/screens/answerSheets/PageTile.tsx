import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../services/api/types';
import type { CandidateSheet } from '../../services/answerSheets/candidateSheets';
import { listMoveActions } from './listMoveActions';
import PageImage from './PageImage';
import TileButton from './TileButton';
import TileFrame, { TILE_ASPECT_RATIO } from './TileFrame';

interface PageTileProps {
  entry: CandidateSheet;
  page: Schemas['AnswerSheetPage'];
  index: number;
  isEditable: boolean;
  onMove(toIndex: number): void;
  onDelete(): void;
}

export default function PageTile({
  entry,
  page,
  index,
  isEditable,
  onMove,
  onDelete,
}: PageTileProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: candidateId, examId } = entry.candidate;
  const pageNumber = index + 1;
  const label = t('answerSheets.page.label', { pageNumber });

  return (
    <TileFrame pageNumber={pageNumber} onDelete={isEditable ? onDelete : undefined}>
      <TileButton
        label={label}
        extraActions={isEditable ? listMoveActions(index, entry.pages.length, onMove) : []}
        onPress={() => navigate('AnswerSheetPage', { examId, candidateId, pageId: page.id })}
        style={styles.button}
      >
        <PageImage fileUrl={page.thumbnailUrl} label={label} resizeMode="cover" />
      </TileButton>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  button: { aspectRatio: TILE_ASPECT_RATIO },
});

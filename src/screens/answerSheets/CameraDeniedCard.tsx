import { useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SHEET_CLOSE_DELAY_MS } from '../../components/BottomSheet';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import OptionSheet from '../../components/OptionSheet';
import { MAX_PAGE_COUNT, type CandidateSheet } from '../../services/answerSheets/candidateSheets';
import { describeSheet } from './describeSheet';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoSources } from './usePhotoSources';

interface CameraDeniedCardProps {
  /** The sheets that photos can be added to. */
  entries: CandidateSheet[];
}

/** Renders nothing unless the camera permission is denied. */
export default function CameraDeniedCard({ entries }: CameraDeniedCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const camera = useCameraAccess();
  const { choosePhotos } = usePhotoSources();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectCandidate(candidateId: string): void {
    const entry = entries.find(({ candidate }) => candidate.id === candidateId);
    if (entry) {
      // iOS presents one modal at a time, so the photo library waits for the bottom sheet to close.
      setTimeout(() => {
        navigate('AnswerSheet', { examId: entry.candidate.examId, candidateId });
        void choosePhotos(entry);
      }, SHEET_CLOSE_DELAY_MS);
    }
  }

  if (camera.status !== 'denied') {
    return null;
  }
  return (
    <>
      <EmptyState
        icon={CameraOff}
        title={t('answerSheets.camera.deniedTitle')}
        message={t('answerSheets.camera.deniedMessage')}
      >
        <Column gap="sm">
          <Button label={t('answerSheets.camera.openSettings')} onPress={camera.openSettings} />
          <Button
            label={t('answerSheets.choosePhotos')}
            variant="secondary"
            icon={Images}
            isDisabled={entries.length === 0}
            onPress={() => setIsPickerOpen(true)}
          />
        </Column>
      </EmptyState>
      <OptionSheet
        isVisible={isPickerOpen}
        title={t('answerSheets.chooseCandidate')}
        options={entries.map(entry => ({
          value: entry.candidate.id,
          label: entry.candidate.name,
          description: describeSheet(entry),
          isDisabled: entry.pageCount >= MAX_PAGE_COUNT,
        }))}
        value=""
        onChange={selectCandidate}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

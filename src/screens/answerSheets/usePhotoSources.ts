import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import type { LocalFile } from '../../services/device/types';
import { addPageUploads } from '../../store/pageUploadStore';
import { MAX_PAGE_COUNT, type CandidateSheet } from '../../services/answerSheets/candidateSheets';

interface PhotoSources {
  takePhoto(entry: CandidateSheet): Promise<void>;
  choosePhotos(entry: CandidateSheet): Promise<void>;
}

function uploadPhotos({ candidate }: CandidateSheet, photos: LocalFile[]): void {
  addPageUploads(candidate.examId, candidate.id, photos);
}

/** Returns functions that open the camera or the photo library and upload the result. */
export function usePhotoSources(): PhotoSources {
  const { t } = useTranslation();
  const { imagePicker } = useDeviceServices();
  const { showError } = useSnackbar();

  return {
    async takePhoto(entry) {
      try {
        const photo = await imagePicker.capturePhoto();
        uploadPhotos(entry, photo ? [photo] : []);
      } catch {
        showError(t('answerSheets.camera.captureFailed'));
      }
    },
    async choosePhotos(entry) {
      try {
        uploadPhotos(entry, await imagePicker.pickPhotos(MAX_PAGE_COUNT - entry.pageCount));
      } catch {
        showError(t('answerSheets.camera.pickFailed'));
      }
    },
  };
}

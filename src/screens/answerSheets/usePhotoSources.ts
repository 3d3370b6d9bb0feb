import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { MAX_PAGE_COUNT, type CandidateSheet } from '../../services/answerSheets/candidateSheets';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import type { LocalFile } from '../../services/device/types';
import { addPageUploads } from '../../store/pageUploadStore';

interface PhotoSources {
  takePhoto(entry: CandidateSheet): Promise<void>;
  choosePhotos(entry: CandidateSheet): Promise<void>;
}

/** Returns functions that open the camera or the photo library and upload the result. */
export function usePhotoSources(): PhotoSources {
  const { t } = useTranslation();
  const { imagePicker } = useDeviceServices();
  const { showError } = useSnackbar();
  const isPickerOpen = useRef(false);

  async function capturePhotos(): Promise<LocalFile[]> {
    const photo = await imagePicker.capturePhoto();
    return photo ? [photo] : [];
  }

  async function addPhotos(
    { candidate }: CandidateSheet,
    openPicker: () => Promise<LocalFile[]>,
    failureMessage: string,
  ): Promise<void> {
    // The native picker holds one callback and output file, which a double tap would replace.
    if (isPickerOpen.current) {
      return;
    }
    isPickerOpen.current = true;
    try {
      addPageUploads(candidate.examId, candidate.id, await openPicker());
    } catch {
      showError(failureMessage);
    } finally {
      isPickerOpen.current = false;
    }
  }

  return {
    takePhoto: entry => addPhotos(entry, capturePhotos, t('answerSheets.camera.captureFailed')),
    choosePhotos: entry =>
      addPhotos(
        entry,
        () => imagePicker.pickPhotos(MAX_PAGE_COUNT - entry.pageCount),
        t('answerSheets.camera.pickFailed'),
      ),
  };
}

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconLabel from '../../components/IconLabel';
import ProgressBar from '../../components/ProgressBar';
import {
  retryPageUploads,
  useUploadProgressStore,
  type PageUpload,
} from '../../store/pageUploadStore';
import { radii, sizes, useAppTheme } from '../../theme';
import TileButton from './TileButton';
import TileFrame from './TileFrame';

interface UploadTileProps {
  upload: PageUpload;
  pageNumber: number;
  onDelete(): void;
}

function UploadProgress({ upload, pageNumber }: Omit<UploadTileProps, 'onDelete'>): ReactElement {
  const { t } = useTranslation();
  const percent = useUploadProgressStore(state =>
    state.uploadId === upload.id ? Math.round(100 * state.fraction) : null,
  );

  return (
    <>
      <AppText variant="caption">
        {percent === null
          ? t('answerSheets.upload.waiting')
          : t('answerSheets.upload.progress', { percent })}
      </AppText>
      <ProgressBar
        value={percent ?? 0}
        max={100}
        label={t('answerSheets.upload.progressLabel', { pageNumber })}
      />
    </>
  );
}

export default function UploadTile({
  upload,
  pageNumber,
  onDelete,
}: UploadTileProps): ReactElement {
  const { t } = useTranslation();
  const { palette, tones } = useAppTheme();
  const { failure } = upload;
  const statusStyle = {
    backgroundColor: failure ? tones.danger.fill : palette.surface,
    borderColor: palette.border,
  };

  return (
    // Only a failed upload can be deleted: a queued one could start during the confirmation.
    <TileFrame pageNumber={pageNumber} onDelete={failure ? onDelete : undefined}>
      <Image
        accessible
        accessibilityLabel={t('answerSheets.page.label', { pageNumber })}
        source={{ uri: upload.file.uri }}
        style={StyleSheet.absoluteFill}
      />
      <Column gap="sm" style={[styles.status, statusStyle]}>
        {failure ? (
          <AppText role="alert" variant="caption" tone="danger" maxFontSizeMultiplier={1.3}>
            {failure.message}
          </AppText>
        ) : (
          <UploadProgress upload={upload} pageNumber={pageNumber} />
        )}
        {failure?.canRetry && (
          <TileButton
            label={t('answerSheets.upload.retry', { pageNumber })}
            onPress={() => retryPageUploads(upload.candidateId)}
            style={[styles.retryButton, { backgroundColor: palette.surface }]}
          >
            <IconLabel icon={RotateCw} label={t('common.retry')} variant="label" color="text" />
          </TileButton>
        )}
      </Column>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  status: { padding: 10, borderTopWidth: 1 },
  retryButton: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
});

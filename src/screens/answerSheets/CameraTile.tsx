import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MenuAction } from '../../components/ActionSheet';
import AppText from '../../components/AppText';
import { radii, spacing, useAppTheme } from '../../theme';
import type { CandidateSheet } from '../../services/answerSheets/candidateSheets';
import { joinWithDots } from '../../utils/text';
import TileButton from './TileButton';
import { TILE_ASPECT_RATIO } from './TileFrame';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoSources } from './usePhotoSources';

interface CameraTileProps {
  entry: CandidateSheet;
}

function useCameraAction(entry: CandidateSheet): MenuAction {
  const { t } = useTranslation();
  const camera = useCameraAccess();
  const { takePhoto, choosePhotos } = usePhotoSources();

  if (camera.status === 'denied') {
    return {
      label: t('answerSheets.camera.openSettings'),
      description: t('answerSheets.camera.deniedTitle'),
      icon: CameraOff,
      onPress: camera.openSettings,
    };
  }
  if (camera.status === 'unavailable') {
    return {
      label: t('answerSheets.addPages'),
      description: t('answerSheets.camera.unavailable'),
      icon: Plus,
      onPress: () => choosePhotos(entry),
    };
  }
  return {
    label: t('answerSheets.takePhoto'),
    icon: Camera,
    async onPress() {
      if (await camera.requestAccess()) {
        await takePhoto(entry);
      }
    },
  };
}

export default function CameraTile({ entry }: CameraTileProps): ReactElement {
  const { palette } = useAppTheme();
  const { label, description, icon: Icon, onPress } = useCameraAction(entry);

  return (
    <TileButton
      label={joinWithDots(label, description)}
      onPress={onPress}
      style={[styles.tile, { borderColor: palette.inputBorder }]}
    >
      <View style={[styles.icon, { backgroundColor: palette.highlight }]}>
        <Icon size={24} color={palette.accent} />
      </View>
      <AppText variant="label" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      {description ? (
        <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
          {description}
        </AppText>
      ) : null}
    </TileButton>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
  icon: { marginBottom: spacing.sm, padding: 14, borderRadius: radii.full },
});

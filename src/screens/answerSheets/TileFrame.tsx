import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import TileButton from './TileButton';

export const TILE_ASPECT_RATIO = 0.8;

interface TileFrameProps {
  pageNumber: number;
  /** Without it, the tile has no delete button. */
  onDelete?(): void;
  children: ReactNode;
}

export default function TileFrame({
  pageNumber,
  onDelete,
  children,
}: TileFrameProps): ReactElement {
  const { t } = useTranslation();
  const { palette, tones } = useAppTheme();

  return (
    <View style={[styles.frame, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      {children}
      <View
        aria-hidden
        style={[styles.circle, styles.number, { backgroundColor: palette.highlight }]}
      >
        <AppText variant="label" color="onHighlight" allowFontScaling={false}>
          {pageNumber}
        </AppText>
      </View>
      {onDelete && (
        <View style={styles.deleteSlot}>
          <TileButton
            label={t('answerSheets.page.delete', { pageNumber })}
            onPress={onDelete}
            style={styles.deleteButton}
          >
            <View style={[styles.circle, { backgroundColor: tones.neutral.fill }]}>
              <Trash2 size={16} color={tones.neutral.text} />
            </View>
          </TileButton>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: TILE_ASPECT_RATIO,
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  number: { position: 'absolute', top: spacing.sm, left: spacing.sm, pointerEvents: 'none' },
  deleteSlot: { position: 'absolute', top: 0, right: 0 },
  deleteButton: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.sm },
});

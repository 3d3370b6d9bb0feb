import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, useAppTheme, type Tone } from '../../theme';
import { formatMonogram } from '../../utils/text';
import AppText from '../AppText';

const AVATAR_TONES: Tone[] = ['warning', 'info', 'review', 'neutral'];
// On a narrower screen, a list row needs the space for the name.
const MIN_SCREEN_WIDTH = 340;

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

function getAvatarTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'neutral';
}

export default function Avatar({ name, isLarge = false }: AvatarProps): ReactElement | null {
  const { tones } = useAppTheme();
  const { width } = useWindowDimensions();
  const tone = getAvatarTone(name);

  if (!isLarge && width < MIN_SCREEN_WIDTH) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[styles.avatar, isLarge && styles.large, { backgroundColor: tones[tone].fill }]}
    >
      <AppText variant={isLarge ? 'title' : 'label'} tone={tone} allowFontScaling={false}>
        {formatMonogram(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  large: { width: 64, height: 64 },
});
